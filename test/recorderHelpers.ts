import {readPointPages} from '../src/database/pointRepository';
import {findVisibleTrip} from '../src/database/tripRepository';
import type {TrackPoint, Trip} from '../src/domain/trip';
import {startTrip, stopTrip} from '../src/redux/thunks/recorderCommands';
import {launchTestApp, type TestApp, type TestServices} from './launchTestApp';

export async function launchAndStartTrip(
  overrides: Partial<TestServices> = {},
): Promise<TestApp> {
  const app = await launchTestApp(overrides);
  await app.store.dispatch(startTrip());
  return app;
}

export async function stopAndReadTrip({
  store,
  services,
}: TestApp): Promise<Trip> {
  return findVisibleTrip(services.sql, await store.dispatch(stopTrip()));
}

export async function readPoints(
  {services}: TestApp,
  tripId: string,
): Promise<TrackPoint[]> {
  const pages = [];
  await readPointPages(services.sql, tripId, page => {
    pages.push(page);
  });
  return pages.flat();
}
