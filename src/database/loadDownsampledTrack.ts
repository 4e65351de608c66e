import {createDownsampler} from '../domain/route/createDownsampler';
import type {DownsampledTrack} from '../domain/route/downsampledTrack';
import type {Services} from '../services/Services';
import type {SqlDriver} from '../services/SqlDriver';
import {
  findDownsampledTrack,
  storeDownsampledTrack,
} from './downsampledTrackRepository';
import {readPointPages} from './pointRepository';
import {findVisibleTrip} from './tripRepository';

type TrackServices = Pick<Services, 'sql' | 'logError'>;
type LoadsByTripId = Map<string, Promise<DownsampledTrack | null>>;

// After Stop, the screen and the downsampling listener ask for the same track at once.
const pendingLoadsByConnection = new WeakMap<SqlDriver, LoadsByTripId>();

async function findOrBuildTrack(
  {sql, logError}: TrackServices,
  tripId: string,
): Promise<DownsampledTrack | null> {
  const storedTrack = await findDownsampledTrack(sql, tripId);
  if (storedTrack) {
    return storedTrack;
  }
  const trip = await findVisibleTrip(sql, tripId);
  if (!trip) {
    return null;
  }
  const {addPoint, finishTrack} = createDownsampler(trip);
  await readPointPages(sql, tripId, points => points.forEach(addPoint));
  const track = finishTrack();
  // With a full disk the trip still opens, and its track is built again next time.
  await storeDownsampledTrack(sql, tripId, track).catch(error =>
    logError('storing a downsampled track failed', error),
  );
  return track;
}

/** Returns the stored track, after building it when it is missing or outdated. Null when the trip is deleted. */
export function loadDownsampledTrack(
  services: TrackServices,
  tripId: string,
): Promise<DownsampledTrack | null> {
  const pendingLoads: LoadsByTripId =
    pendingLoadsByConnection.get(services.sql) ?? new Map();
  pendingLoadsByConnection.set(services.sql, pendingLoads);

  const load =
    pendingLoads.get(tripId) ??
    findOrBuildTrack(services, tripId).finally(() =>
      pendingLoads.delete(tripId),
    );
  pendingLoads.set(tripId, load);
  return load;
}
