import {groups} from 'd3-array';
import type {Measurement, Trip} from '../../src/domain/trip';
import type {Services} from '../../src/services/Services';
import {generateTrack} from './generateTrack';
import {ROUTES} from './routes';
import {storeSampleTrip} from './storeSampleTrip';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const POINT_INTERVAL_S = 5;
const PAUSE_DURATION_MS = 12 * MINUTE_MS;
/** The points omitted after each pause, so that the route shows a gap. */
const GAP_POINT_COUNT = 8;

export interface SampleTrip extends Partial<Trip> {
  route: keyof typeof ROUTES;
  daysAgo?: number;
  /** In local time. */
  startHour?: number;
  segmentCount?: number;
  /** Replaces fields of every point: `{t: null}` gives a track without times. */
  pointOverrides?: Partial<Measurement>;
}

const VADUZ_ADDRESS = 'Städtle 32, 9490 Vaduz, Liechtenstein';
const VADUZ_LOOP = {startAddress: VADUZ_ADDRESS, endAddress: VADUZ_ADDRESS};

export const SAMPLE_TRIPS: SampleTrip[] = [
  {name: 'Rhine loop', route: 'ride', startHour: 17.6, ...VADUZ_LOOP},
  {
    name: 'Morning run',
    route: 'run',
    daysAgo: 4,
    startHour: 6.9,
    startAddress: 'Landstrasse 19, 9494 Schaan, Liechtenstein',
    endAddress: 'Fürst-Johannes-Strasse 40, 9494 Schaan, Liechtenstein',
  },
  {
    name: 'Kuegrat summit hike',
    route: 'hike',
    daysAgo: 13,
    startHour: 8.3,
    startAddress: 'Gafleistrasse 70, 9497 Triesenberg, Liechtenstein',
    endAddress: 'Triesenberg, Liechtenstein',
  },
  {
    name: 'Valley drive',
    route: 'drive',
    daysAgo: 27,
    startHour: 14.2,
    ...VADUZ_LOOP,
  },
  {
    name: 'Ride with coffee stops',
    route: 'ride',
    daysAgo: 41,
    startHour: 10.1,
    segmentCount: 3,
    ...VADUZ_LOOP,
  },
  {name: 'Castle walk', route: 'walk', daysAgo: 62, startHour: 19.4},
];

async function storeTrip(
  services: Services,
  {
    route,
    daysAgo = 1,
    startHour = 9,
    segmentCount = 1,
    pointOverrides,
    ...tripOverrides
  }: SampleTrip,
): Promise<Trip> {
  const dayMs = services.clock.getTimeMs() - daysAgo * DAY_MS;
  const utcOffsetMinutes = services.clock.getUtcOffsetMinutes(dayMs);
  const midnightMs = dayMs - (dayMs % DAY_MS) - utcOffsetMinutes * MINUTE_MS;
  const startTimeMs = midnightMs + Math.round(startHour * HOUR_MS);

  const samples = generateTrack(ROUTES[route], daysAgo).filter(
    (_sample, index) => index % POINT_INTERVAL_S === 0,
  );
  const segments = groups(samples, (_sample, index) =>
    Math.floor((index / samples.length) * segmentCount),
  ).map(([segment, segmentSamples]) =>
    segmentSamples
      .slice(segment === 0 ? 0 : GAP_POINT_COUNT)
      .map(({fix, pressureHPa}) => ({
        ...fix,
        t: startTimeMs + fix.t + segment * PAUSE_DURATION_MS,
        altFusedM: fix.altGpsM,
        pressureHPa,
        ...pointOverrides,
      })),
  );
  return storeSampleTrip(services, segments, {
    utcOffsetMinutes,
    ...tripOverrides,
  });
}

export function storeSampleTrips(
  services: Services,
  trips: SampleTrip[],
): Promise<Trip[]> {
  return Promise.all(trips.map(trip => storeTrip(services, trip)));
}
