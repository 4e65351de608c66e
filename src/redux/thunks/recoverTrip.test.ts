import {
  createTestServices,
  launchTestApp,
  relaunchTestApp,
} from '../../../test/launchTestApp';
import {
  launchAndStartTrip,
  readPoints,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {moveNorth} from '../../../test/simulateMovement';
import {selectToast} from '../slices/interfaceSlice';
import {selectRecorderNotice} from '../slices/recorderSlice';
import {createAppStore} from '../store';
import {resumeTrip, startTrip, stopTrip} from './recorderCommands';
import {recoverTrip} from './recoverTrip';

describe('after a kill at 500 points', () => {
  let app;

  beforeEach(async () => {
    const killedApp = await launchAndStartTrip();
    await moveNorth(killedApp.services, {speedMps: 5, durationS: 499});
    app = await relaunchTestApp(killedApp);
  });

  test('offers Resume or Finish', () => {
    expect(selectRecorderNotice(app.store.getState())).toBe('interrupted');
  });

  test('Finish keeps every point', async () => {
    const trip = await stopAndReadTrip(app);

    expect(await readPoints(app, trip.id)).toHaveLength(500);
  });

  test('Finish ends the trip at its last point', async () => {
    expect(await stopAndReadTrip(app)).toMatchObject({
      startedAt: '2027-01-02T09:00:00.000Z',
      endedAt: '2027-01-02T09:08:19.000Z',
      totalTimeS: 499,
    });
  });
});

test('two kills duplicate no point', async () => {
  const firstApp = await launchAndStartTrip();
  await moveNorth(firstApp.services, {speedMps: 10, durationS: 100});
  const secondApp = await relaunchTestApp(firstApp);
  await secondApp.store.dispatch(resumeTrip());
  await moveNorth(secondApp.services, {
    northM: 1500,
    speedMps: 10,
    durationS: 100,
  });
  const thirdApp = await relaunchTestApp(secondApp);

  const trip = await stopAndReadTrip(thirdApp);

  const times = (await readPoints(thirdApp, trip.id)).map(point => point.t);
  expect(times).toEqual([...new Set(times)].sort());
  expect(trip.distanceM).toBeCloseTo(2000);
});

test('Resume records after the device clock was set back', async () => {
  const killedApp = await launchAndStartTrip();
  await moveNorth(killedApp.services, {speedMps: 10, durationS: 10});
  const app = await relaunchTestApp(killedApp, -3_600_000);

  await app.store.dispatch(resumeTrip());
  app.services.clock.advanceTime(1000);
  await moveNorth(app.services, {speedMps: 10, durationS: 10});

  expect(await stopAndReadTrip(app)).toMatchObject({
    pointCount: 22,
    totalTimeS: 21,
  });
});

test('Start during recovery offers the unfinished trip and begins no other', async () => {
  const {sql} = (await launchAndStartTrip()).services;
  const store = createAppStore(await createTestServices({sql}));

  await Promise.all([
    store.dispatch(recoverTrip()),
    store.dispatch(startTrip()),
  ]);

  expect(selectRecorderNotice(store.getState())).toBe('interrupted');
  expect(await sql.executeQuery('SELECT id FROM trips')).toHaveLength(1);
});

test('tells the user when the unfinished trip cannot be read', async () => {
  const {services, store} = await launchTestApp();
  services.sql.setStorageFault('unavailable');

  await store.dispatch(recoverTrip());

  expect(selectToast(store.getState())).toEqual({
    messageKey: 'recording.recoveryFailed',
  });
});

test('Finish discards a trip that was killed before its first fix', async () => {
  const {services, store} = await relaunchTestApp(await launchAndStartTrip());

  await store.dispatch(stopTrip());

  expect(await services.sql.executeQuery('SELECT id FROM trips')).toEqual([]);
  expect(selectToast(store.getState())).toEqual({
    messageKey: 'recording.tooShort',
  });
});

test('a recovered trip of 199,990 points rolls over after 10 more', async () => {
  const killedApp = await launchAndStartTrip();
  await killedApp.services.sql.executeQuery(`
    WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers LIMIT 199990)
    INSERT INTO track_points (tripId, sequence, id, segment, t, lat, lon, hAccM)
    SELECT tripId, n, n, 0, startedAtMs + n * 1000, 47, 9, 5 FROM numbers, segments`);
  const app = await relaunchTestApp(killedApp, 200_000_000);
  await app.store.dispatch(resumeTrip());

  await moveNorth(app.services, {speedMps: 5, durationS: 19});

  const trips = await app.services.sql.executeQuery(`
    SELECT status, count(*) AS storedPointCount FROM trips JOIN track_points ON tripId = trips.id
    GROUP BY tripId ORDER BY startedAt`);
  expect(trips).toEqual([
    {status: 'finished', storedPointCount: 200_000},
    {status: 'recording', storedPointCount: 10},
  ]);
});
