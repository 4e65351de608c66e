import {createFakeClock} from '../../../dev/fakes/createFakeClock';
import {createFakePermissions} from '../../../dev/fakes/createFakePermissions';
import {launchTestApp} from '../../../test/launchTestApp';
import {
  launchAndStartTrip,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {emitFix, moveNorth} from '../../../test/simulateMovement';
import {selectToast} from '../slices/interfaceSlice';
import {
  selectRecorderNotice,
  selectRecordingStatus,
} from '../slices/recorderSlice';
import {refreshPermissions} from './deviceThunks';
import {pauseTrip, resumeTrip, startTrip, stopTrip} from './recorderCommands';

test('a double tap on Start begins one trip', async () => {
  const {services, store} = await launchTestApp();

  await Promise.all([store.dispatch(startTrip()), store.dispatch(startTrip())]);

  expect(await services.sql.executeQuery('SELECT status FROM trips')).toEqual([
    {status: 'recording'},
  ]);
  expect(selectRecorderNotice(store.getState())).toBeNull();
});

test('a double tap on Stop saves once', async () => {
  const {services, store} = await launchAndStartTrip();
  await moveNorth(services, {speedMps: 5, durationS: 2});

  const tripIds = await Promise.all([
    store.dispatch(stopTrip()),
    store.dispatch(stopTrip()),
  ]);

  expect(tripIds).toEqual([expect.any(String), null]);
});

test('Stop waits for a fix that is being written', async () => {
  const app = await launchAndStartTrip();
  await moveNorth(app.services, {speedMps: 5, durationS: 2});
  app.services.clock.advanceTime(1000);

  const [, trip] = await Promise.all([
    emitFix(app.services, {northM: 15}),
    stopAndReadTrip(app),
  ]);

  expect(trip.pointCount).toBe(4);
});

test('a pause excludes its distance and its time', async () => {
  const app = await launchAndStartTrip();
  await moveNorth(app.services, {speedMps: 5, durationS: 20});
  await app.store.dispatch(pauseTrip());
  await moveNorth(app.services, {northM: 100, speedMps: 50, durationS: 10});
  await app.store.dispatch(resumeTrip());
  await moveNorth(app.services, {northM: 600, speedMps: 5, durationS: 20});

  expect(await stopAndReadTrip(app)).toMatchObject({
    distanceM: expect.closeTo(200),
    totalTimeS: 40,
  });
});

test('stopping two hours into a pause keeps the recorded time', async () => {
  const app = await launchAndStartTrip();
  await moveNorth(app.services, {speedMps: 5, durationS: 60});
  await app.store.dispatch(pauseTrip());
  app.services.clock.advanceTime(7_200_000);

  expect((await stopAndReadTrip(app)).totalTimeS).toBe(60);
});

test('total time includes the time without fixes before Stop', async () => {
  const app = await launchAndStartTrip();
  await moveNorth(app.services, {speedMps: 5, durationS: 10});
  app.services.clock.advanceTime(50_000);

  expect((await stopAndReadTrip(app)).totalTimeS).toBe(60);
});

test('Stop discards a trip of one point, with a toast', async () => {
  const {services, store} = await launchAndStartTrip();
  await emitFix(services);

  await store.dispatch(stopTrip());

  expect(
    await services.sql.executeQuery(
      'SELECT id FROM trips UNION SELECT id FROM track_points',
    ),
  ).toEqual([]);
  expect(selectToast(store.getState())).toEqual({
    messageKey: 'recording.tooShort',
  });
});

test.each([
  ['02:59', 'Night trip'],
  ['03:00', 'Morning trip'],
  ['10:00', 'Afternoon trip'],
  ['15:00', 'Evening trip'],
  ['20:00', 'Night trip'],
])(
  'a trip that starts at %s UTC in UTC+2 is named "%s"',
  async (time, expected) => {
    const clock = createFakeClock(Date.parse(`2026-07-01T${time}Z`));
    clock.setUtcOffsetMinutes(120);
    const app = await launchAndStartTrip({clock});
    await moveNorth(app.services, {speedMps: 5, durationS: 1});

    expect(await stopAndReadTrip(app)).toMatchObject({
      name: expected,
      utcOffsetMinutes: 120,
    });
  },
);

test('Start asks for precise location while it is off', async () => {
  const permissions = createFakePermissions();
  permissions.setState({isLocationPrecise: false});

  await launchAndStartTrip({permissions});

  expect(permissions.calls).toEqual(['preciseLocation']);
});

describe('with a location prompt that stays open for a minute', () => {
  async function resetLocationPermission({
    services: {permissions, clock},
    store,
  }) {
    permissions.setState({location: 'undetermined'});
    permissions.requestPermission = async () => {
      clock.advanceTime(60_000);
      permissions.setState({location: 'always'});
    };
    await store.dispatch(refreshPermissions());
  }

  test('Start counts time from the answer', async () => {
    const app = await launchTestApp();
    await resetLocationPermission(app);

    await app.store.dispatch(startTrip());
    await moveNorth(app.services, {speedMps: 5, durationS: 10});

    expect((await stopAndReadTrip(app)).totalTimeS).toBe(10);
  });

  test('Resume counts time from the answer', async () => {
    const app = await launchAndStartTrip();
    await app.store.dispatch(pauseTrip());
    await resetLocationPermission(app);

    await app.store.dispatch(resumeTrip());
    await moveNorth(app.services, {speedMps: 5, durationS: 10});

    expect((await stopAndReadTrip(app)).totalTimeS).toBe(10);
  });
});

describe('with full storage', () => {
  test('Start tells the user and begins no trip', async () => {
    const {services, store} = await launchTestApp();
    services.sql.setStorageFault('full');

    await store.dispatch(startTrip());

    expect(selectRecordingStatus(store.getState())).toBe('idle');
    expect(selectRecorderNotice(store.getState())).toBe('writeFailed');
  });

  test('Pause still pauses', async () => {
    const {services, store} = await launchAndStartTrip();
    services.sql.setStorageFault('full');

    await store.dispatch(pauseTrip());

    expect(selectRecordingStatus(store.getState())).toBe('paused');
  });

  test('a failed Stop can be repeated once there is space', async () => {
    const app = await launchAndStartTrip();
    await moveNorth(app.services, {speedMps: 5, durationS: 10});
    app.services.sql.setStorageFault('full');
    await app.store.dispatch(stopTrip());

    app.services.sql.setStorageFault('none');

    expect((await stopAndReadTrip(app)).pointCount).toBe(11);
  });
});
