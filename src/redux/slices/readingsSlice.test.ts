import {launchTestApp} from '../../../test/launchTestApp';
import {emitFix} from '../../../test/simulateMovement';
import {screenFocused} from './interfaceSlice';
import {
  selectGpsStatus,
  selectLiveAltitudeM,
  selectLiveSpeedMps,
} from './readingsSlice';

// From the table of the standard atmosphere.
const PRESSURE_AT_0_M_HPA = 1013.25;
const PRESSURE_AT_30_M_HPA = 1009.65;

let services;
let store;

beforeEach(async () => {
  ({services, store} = await launchTestApp());
  store.dispatch(screenFocused('Speed'));
});

describe('GPS status', () => {
  test.each([
    [9999, 'good'],
    [10_000, 'noFix'],
  ])('%d ms after the last fix is %s', async (delayMs, expected) => {
    await emitFix(services);

    services.clock.advanceTime(delayMs);

    expect(selectGpsStatus(store.getState())).toBe(expected);
  });

  test('ignores an invalid fix at 0°, 0°', async () => {
    await emitFix(services, {lat: 0, lon: 0, hAccM: -1});

    expect(selectGpsStatus(store.getState())).toBe('noFix');
  });

  test('does not take a cached fix as current', async () => {
    await emitFix(services, {t: services.clock.getTimeMs() - 600_000});

    expect(selectGpsStatus(store.getState())).toBe('noFix');
  });
});

describe('live speed', () => {
  test.each([
    [30, 8],
    [31, null],
  ])('at an accuracy of %d m is %s', async (hAccM, expected) => {
    await emitFix(services, {hAccM, speedMps: 8});

    expect(selectLiveSpeedMps(store.getState())).toBe(expected);
  });

  test('is unknown once the fix has expired', async () => {
    await emitFix(services, {speedMps: 8});

    services.clock.advanceTime(10_000);

    expect(selectLiveSpeedMps(store.getState())).toBeNull();
  });

  test('ignores a fix that arrives out of order', async () => {
    await emitFix(services, {speedMps: 8});

    await emitFix(services, {
      speedMps: 2,
      t: services.clock.getTimeMs() - 1000,
    });

    expect(selectLiveSpeedMps(store.getState())).toBe(8);
  });

  test('follows the fixes after the device clock is set back', async () => {
    await emitFix(services, {speedMps: 8});
    services.clock.advanceTime(-3_600_000);

    await emitFix(services, {speedMps: 2});

    expect(selectLiveSpeedMps(store.getState())).toBe(2);
  });
});

describe('live altitude', () => {
  test('follows the barometer without fixes', async () => {
    services.sensorSource.emitPressure(PRESSURE_AT_0_M_HPA);
    await emitFix(services, {altGpsM: 500});
    services.clock.advanceTime(60_000);

    services.sensorSource.emitPressure(PRESSURE_AT_30_M_HPA);

    expect(selectLiveAltitudeM(store.getState())).toBeCloseTo(530, 0);
  });

  test('moves halfway to a GPS altitude that arrives 600 s after the anchor', async () => {
    services.sensorSource.emitPressure(PRESSURE_AT_0_M_HPA);
    await emitFix(services, {altGpsM: 500});
    services.clock.advanceTime(600_000);

    await emitFix(services, {altGpsM: 520});

    expect(selectLiveAltitudeM(store.getState())).toBeCloseTo(510);
  });

  test('is not anchored to a fix with a vertical accuracy above 10 m', async () => {
    services.sensorSource.emitPressure(PRESSURE_AT_0_M_HPA);
    await emitFix(services, {altGpsM: 580, vAccM: 11});
    services.clock.advanceTime(1000);

    await emitFix(services, {altGpsM: 500, vAccM: 10});

    expect(selectLiveAltitudeM(store.getState())).toBeCloseTo(500);
  });

  test('is the GPS altitude without a barometer', async () => {
    await emitFix(services, {altGpsM: 412, vAccM: 25});

    expect(selectLiveAltitudeM(store.getState())).toBe(412);
  });
});
