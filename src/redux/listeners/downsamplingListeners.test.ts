import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {
  launchTestApp,
  relaunchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {
  findDownsampledTrack,
  listTripIdsWithoutTrack,
} from '../../database/downsampledTrackRepository';
import {loadDownsampledTrack} from '../../database/loadDownsampledTrack';
import {buildTombstoneStatements} from '../../database/tripRepository';
import {selectTripsRevision, tripsChanged} from '../slices/tripsSlice';

async function launchWithTrip(pointCount = 20) {
  const app = await launchTestApp();
  const trip = await storeSampleTrip(app.services, [
    generateRandomRide({pointCount}),
  ]);
  return {app, sql: app.services.sql, tripId: trip.id};
}

async function reportTripsChange({store}: TestApp) {
  store.dispatch(tripsChanged({needsUpload: false}));
  await waitUntilIdle();
}

test('builds the track and the thumbnail path of a new trip', async () => {
  const {app, sql, tripId} = await launchWithTrip();

  await reportTripsChange(app);

  expect((await findDownsampledTrack(sql, tripId))?.samples).toHaveLength(20);
  expect(await sql.executeQuery('SELECT thumbnailPath FROM trips')).toEqual([
    {thumbnailPath: expect.stringContaining('[[[47.14')},
  ]);
});

test.each([
  ['missing', 'DELETE FROM downsampled_tracks'],
  ['outdated', 'UPDATE trips SET trackVersion = trackVersion - 1'],
])('rebuilds a track that is %s at launch', async (_state, query) => {
  const {app, sql, tripId} = await launchWithTrip();
  await reportTripsChange(app);
  await sql.executeQuery("UPDATE downsampled_tracks SET track = 'old format'");
  await sql.executeQuery(query);

  await relaunchTestApp(app);

  expect((await findDownsampledTrack(sql, tripId))?.samples).toHaveLength(20);
});

test('reports 30 quick builds with one change', async () => {
  const app = await launchTestApp();
  for (let index = 0; index < 30; index += 1) {
    await storeSampleTrip(app.services, [generateRandomRide({pointCount: 5})]);
  }
  const revision = selectTripsRevision(app.store.getState());

  await reportTripsChange(app);

  expect(await listTripIdsWithoutTrack(app.services.sql)).toEqual([]);
  expect(selectTripsRevision(app.store.getState())).toBe(revision + 2);
});

test('stores nothing for a trip that is deleted during the build', async () => {
  const {app, sql, tripId} = await launchWithTrip(1200);
  const {executeQuery} = sql;
  jest.spyOn(sql, 'executeQuery').mockImplementation(async (query, params) => {
    const rows = await executeQuery(query, params);
    if (query.includes('FROM track_points')) {
      await sql.executeBatch(buildTombstoneStatements(tripId));
    }
    return rows;
  });

  await reportTripsChange(app);

  expect(await executeQuery('SELECT * FROM downsampled_tracks')).toEqual([]);
  expect(await executeQuery('SELECT thumbnailPath FROM trips')).toEqual([
    {thumbnailPath: null},
  ]);
});

test('shares one build between concurrent loads', async () => {
  const {app, tripId} = await launchWithTrip();

  const [firstTrack, secondTrack] = await Promise.all([
    loadDownsampledTrack(app.services, tripId),
    loadDownsampledTrack(app.services, tripId),
  ]);

  expect(firstTrack).toBe(secondTrack);
});

test('returns the track when storage is full', async () => {
  const {app, sql, tripId} = await launchWithTrip();
  sql.setStorageFault('full');

  const track = await loadDownsampledTrack(app.services, tripId);

  expect(track?.samples).toHaveLength(20);
});

test('tries once for each change when storage is full', async () => {
  const {app, sql} = await launchWithTrip();
  sql.setStorageFault('full');

  await reportTripsChange(app);

  expect(app.services.device.loggedErrors).toMatchObject([
    {message: 'storing a downsampled track failed'},
  ]);
});

test('finds trips without a track through an index, without sorting', async () => {
  const {sql} = await launchWithTrip();
  const executeQuery = jest.spyOn(sql, 'executeQuery');
  await listTripIdsWithoutTrack(sql);
  const [query, params] = executeQuery.mock.lastCall ?? [];

  const plan = await sql.executeQuery(`EXPLAIN QUERY PLAN ${query}`, params);

  expect(plan).toMatchObject([
    {detail: expect.stringMatching(/^SEARCH .*trips_by_track_version/)},
  ]);
});
