import {fireEvent, screen} from '@testing-library/react-native';
import {storeSampleTrip} from '../dev/sampleData/storeSampleTrip';
import {openDatabase} from '../src/database/openDatabase';
import type {Measurement} from '../src/domain/trip';
import {buildNorthwardTrack, repeatSpeed} from './downsampleTrack';
import {createTestServices, type TestServices} from './launchTestApp';
import {actAndWait, pressControl, renderApp} from './renderApp';

interface TripDetailOptions extends Partial<TestServices> {
  pointOverrides?: Partial<Measurement>;
}

/** Requires Jest's fake timers, which also run the animation frames. */
export function advanceFrames(durationMs = 50): Promise<void> {
  return actAndWait(() => jest.advanceTimersByTime(durationMs));
}

/** Opens "Morning ride" from the list: 2 km in 200 s, at an altitude of 500 m. */
export async function renderTripDetail({
  pointOverrides,
  ...serviceOverrides
}: TripDetailOptions = {}): Promise<TestServices> {
  const services = await createTestServices(serviceOverrides);
  await openDatabase(services.sql);
  const track = buildNorthwardTrack(repeatSpeed(10, 201), {
    altFusedM: 500,
    ...pointOverrides,
  });
  await storeSampleTrip(services, [track], {name: 'Morning ride'});

  await renderApp({services});
  await pressControl('tab', 'Trips');
  await actAndWait(() =>
    fireEvent(
      screen.getByRole('button', {name: /Morning ride/}),
      'accessibilityTap',
    ),
  );
  fireEvent(screen.getByTestId('trip-map-and-sheet'), 'layout', {
    nativeEvent: {layout: {width: 393, height: 738}},
  });
  await advanceFrames(500);
  return services;
}
