import {
  launchAndStartTrip,
  readPoints,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {emitFix, moveNorth} from '../../../test/simulateMovement';
import {
  noticeDismissed,
  selectIsWriteFailing,
  selectRecorderNotice,
  selectRecordingStatistics,
} from '../slices/recorderSlice';
import {pauseTrip} from './recorderCommands';

// 2 km east of the test track.
const WRONG_LON = 9.0264;

let app;
let services;

beforeEach(async () => {
  app = await launchAndStartTrip();
  services = app.services;
});

test('stores every field of a point', async () => {
  services.sensorSource.emitPressure(955);
  await moveNorth(services, {speedMps: 5, durationS: 1, courseDeg: 2});

  const trip = await stopAndReadTrip(app);

  const [point] = await readPoints(app, trip.id);
  expect(point).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    tripId: trip.id,
    sequence: 0,
    segment: 0,
    t: Date.parse(trip.startedAt),
    lat: 47,
    lon: 9,
    hAccM: 5,
    speedMps: 5,
    courseDeg: 2,
    altGpsM: 500,
    altFusedM: expect.closeTo(500),
    pressureHPa: 955,
  });
});

test('ignores a cached first fix from before Start', async () => {
  await emitFix(services, {
    t: services.clock.getTimeMs() - 600_000,
    northM: -3000,
  });
  await moveNorth(services, {speedMps: 1.4, durationS: 100});

  expect((await stopAndReadTrip(app)).distanceM).toBeCloseTo(140);
});

describe.each([
  {gapS: 30, wrongFixCount: 1},
  {gapS: 30, wrongFixCount: 3},
  {gapS: 80, wrongFixCount: 1},
])(
  'with $wrongFixCount fixes 2 km off after a gap of $gapS s',
  ({gapS, wrongFixCount}) => {
    let trip;

    beforeEach(async () => {
      const returnTimeS = 100 + gapS + wrongFixCount;
      await moveNorth(services, {speedMps: 1.4, durationS: 100});
      services.clock.advanceTime(gapS * 1000);
      await moveNorth(services, {
        lon: WRONG_LON,
        speedMps: 1.4,
        durationS: wrongFixCount - 1,
      });
      services.clock.advanceTime(1000);
      await moveNorth(services, {
        northM: 1.4 * returnTimeS,
        speedMps: 1.4,
        durationS: 200 - returnTimeS,
      });
      trip = await stopAndReadTrip(app);
    });

    test('counts the whole walk and nothing else', () => {
      expect(trip.distanceM).toBeCloseTo(280);
    });

    test('leaves them out of the route', async () => {
      const points = await readPoints(app, trip.id);

      expect(new Set(points.map(point => point.lon))).toEqual(new Set([9]));
    });

    test('loses no elapsed time', () => {
      expect(trip.totalTimeS).toBe(200);
    });
  },
);

test('ignores a fix 2 km off just before Stop', async () => {
  await moveNorth(services, {speedMps: 1.4, durationS: 100});
  services.clock.advanceTime(30_000);

  await emitFix(services, {lon: WRONG_LON, speedMps: 1.4});

  expect((await stopAndReadTrip(app)).distanceM).toBeCloseTo(140);
});

test('ignores a GPS altitude whose accuracy exceeds 50 m', async () => {
  await moveNorth(services, {speedMps: 1, durationS: 1, altGpsM: 500});
  services.clock.advanceTime(1000);

  await emitFix(services, {altGpsM: 900, vAccM: 51});

  expect((await stopAndReadTrip(app)).maxAltM).toBe(500);
});

describe('when the device clock is set back by an hour', () => {
  beforeEach(async () => {
    await moveNorth(services, {speedMps: 10, durationS: 10});
    services.clock.advanceTime(1000 - 3_600_000);
    await moveNorth(services, {northM: 110, speedMps: 10, durationS: 9});
  });

  test('keeps recording', async () => {
    expect(await stopAndReadTrip(app)).toMatchObject({
      pointCount: 21,
      distanceM: expect.closeTo(200),
    });
  });

  test('keeps the timer running', async () => {
    services.clock.advanceTime(5000);

    expect((await stopAndReadTrip(app)).totalTimeS).toBe(25);
  });
});

describe('when storage fills up', () => {
  beforeEach(async () => {
    await moveNorth(services, {speedMps: 10, durationS: 10});
    services.sql.setStorageFault('full');
    await moveNorth(services, {northM: 100, speedMps: 10, durationS: 5});
  });

  test('tells the user', () => {
    expect(selectRecorderNotice(app.store.getState())).toBe('writeFailed');
  });

  test('does not repeat a dismissed notice at each fix', async () => {
    app.store.dispatch(noticeDismissed());

    await moveNorth(services, {northM: 150, speedMps: 10, durationS: 2});

    expect(selectRecorderNotice(app.store.getState())).toBeNull();
  });

  test('counts only the points that are on disk', () => {
    expect(
      selectRecordingStatistics(app.store.getState()).distanceM,
    ).toBeCloseTo(100);
  });

  test('withdraws the notice once a point is stored again', async () => {
    services.sql.setStorageFault('none');

    await moveNorth(services, {northM: 150, speedMps: 10, durationS: 1});

    expect(selectRecorderNotice(app.store.getState())).toBeNull();
  });

  test('does not warn of lost points while paused', async () => {
    await app.store.dispatch(pauseTrip());

    expect(selectIsWriteFailing(app.store.getState())).toBe(false);
  });

  test('continues by itself once there is space', async () => {
    services.sql.setStorageFault('none');
    await moveNorth(services, {northM: 150, speedMps: 10, durationS: 5});

    expect((await stopAndReadTrip(app)).distanceM).toBeCloseTo(200);
  });
});
