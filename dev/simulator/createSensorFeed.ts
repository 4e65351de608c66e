import type {RawFix} from '../../src/domain/recording/fix';
import type {FakeServices} from '../fakes/createFakeServices';
import {getDestination} from '../sampleData/geometry';
import type {StateStore} from './createStateStore';
import {
  createFix,
  createGravitySample,
  createHeadingSample,
  getCourseDeg,
} from './readings';

const ORIENTATION_INTERVAL_MS = 1000 / 30;
const APPROXIMATE_ACCURACY_M = 3000;

export interface SensorFeed {
  /** Emits the current readings as a pressure and a fix. */
  emitReadings(): void;
  emitFix(fix: RawFix): void;
  /** Gives a new watch its first value without waiting for the clock. */
  emitInitialValue(sensor: 'location' | 'pressure'): void;
  /** Advances the clock and the position by one second, and emits the readings. */
  moveOneSecond(): void;
}

/** Turns the simulator's readings into samples. Heading and gravity stream in real time. */
export function createSensorFeed(
  {clock, locationSource, sensorSource}: FakeServices,
  {getState, setState}: StateStore,
): SensorFeed {
  let lastFix: RawFix | null = null;

  setInterval(() => {
    const {readings} = getState();
    sensorSource.emitHeading(createHeadingSample(readings, lastFix !== null));
    sensorSource.emitGravity(createGravitySample(readings));
  }, ORIENTATION_INTERVAL_MS);

  function emitFix(fix: RawFix): void {
    const {readings, permissions} = getState();
    if (readings.hasGpsSignal) {
      lastFix = fix;
      locationSource.emitFix(
        permissions.isLocationPrecise
          ? fix
          : {...fix, hAccM: APPROXIMATE_ACCURACY_M},
      );
    }
  }

  function emitReadings(): void {
    const {readings} = getState();
    sensorSource.emitPressure(readings.pressureHPa);
    emitFix(createFix(readings, clock.getTimeMs()));
  }

  return {
    emitFix,
    emitReadings,
    emitInitialValue(sensor) {
      if (sensor === 'pressure') {
        sensorSource.emitPressure(getState().readings.pressureHPa);
      } else if (lastFix?.t === clock.getTimeMs()) {
        emitFix(lastFix);
      }
    },
    moveOneSecond() {
      const {readings} = getState();
      clock.advanceTime(1000);
      setState({
        readings: getDestination(
          readings,
          readings.speedMps,
          getCourseDeg(readings),
        ),
      });
      emitReadings();
    },
  };
}
