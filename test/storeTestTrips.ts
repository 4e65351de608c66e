import {storeSampleTrip} from '../dev/sampleData/storeSampleTrip';
import type {Trip} from '../src/domain/trip';
import type {TestServices} from './launchTestApp';
import {buildMeasurement} from './trackBuilders';

/** Stores a finished trip of two points, 1 km and 200 s apart. */
export function storeTestTrip(
  services: TestServices,
  overrides: Partial<Trip> = {},
) {
  const measurements = [
    buildMeasurement(),
    buildMeasurement({timeS: 200, northM: 1000}),
  ];
  return storeSampleTrip(services, [measurements], {
    startedAt: '2027-01-02T09:12:00.000Z',
    ...overrides,
  });
}

/** Stores "Trip 1" to "Trip `tripCount`", from oldest to newest, an hour apart in January 2027. */
export async function storeTestTrips(
  services: TestServices,
  tripCount: number,
) {
  for (let number = 1; number <= tripCount; number += 1) {
    await storeTestTrip(services, {
      name: `Trip ${number}`,
      startedAt: new Date(Date.UTC(2027, 0, 1, number)).toISOString(),
    });
  }
}
