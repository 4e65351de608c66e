import type {RawFix} from '../../src/domain/recording/fix';
import type {FakeServices} from '../fakes/createFakeServices';
import {getDestination} from '../sampleData/geometry';
import type {StateStore} from './createStateStore';
import type {TrackSample} from './playback/createTrack';
import {
  createFix,
  createGravitySample,
  createHeadingSample,
  getCourseDeg,
} from './readings';

export const FIX_INTERVAL_MS = 1000;
const ORIENTATION_INTERVAL_MS = 1000 / 30;
/** What iOS reports while Precise Location is off. */
const APPROXIMATE_FIX = {hAccM: 3000, speedMps: -1, courseDeg: -1, vAccM: -1};

export interface SensorFeed {
  hasFixAtCurrentTime(): boolean;
  setReadingsFromSample(sample: TrackSample): void;
  emitSample(sample: TrackSample): void;
  /** Emits the current readings as a pressure and a fix. */
  emitReadings(): void;
  /** Moves the position by one fix interval at the current speed and heading, and emits it. */
  emitNextPosition(): void;
  /** Gives a new watch its first value without waiting for the clock. */
  emitInitialValue(sensor: 'location' | 'pressure'): void;
}

/** Turns the simulator's readings into samples. Heading and gravity stream in real time. */
export function createSensorFeed(
  {clock, locationSource, sensorSource}: FakeServices,
  {getState, setState}: StateStore,
): SensorFeed {
  let lastFix: RawFix | null = null;

  function hasFixAtCurrentTime(): boolean {
    return lastFix?.t === clock.getTimeMs();
  }

  function emitFix(fix: RawFix): void {
    const {readings, permissions} = getState();
    sensorSource.emitPressure(readings.pressureHPa);
    if (readings.hasGpsSignal) {
      lastFix = fix;
      locationSource.emitFix(
        permissions.isLocationPrecise ? fix : {...fix, ...APPROXIMATE_FIX},
      );
    }
  }

  function emitReadings(): void {
    emitFix(createFix(getState().readings, clock.getTimeMs()));
  }

  function emitNextPosition(): void {
    const {readings} = getState();
    const stepM = (readings.speedMps * FIX_INTERVAL_MS) / 1000;
    setState({
      readings: getDestination(readings, stepM, getCourseDeg(readings)),
    });
    emitReadings();
  }

  function setReadingsFromSample(sample: TrackSample): void {
    const {fix, pressureHPa, trueHeadingDeg} = sample;
    const {readings} = getState();
    setState({
      readings: {
        lat: fix.lat,
        lon: fix.lon,
        hAccM: fix.hAccM >= 0 ? fix.hAccM : readings.hAccM,
        speedMps: Math.max(0, fix.speedMps),
        altitudeM: fix.vAccM > 0 ? fix.altGpsM : readings.altitudeM,
        pressureHPa: pressureHPa ?? readings.pressureHPa,
        headingDeg:
          (trueHeadingDeg - (readings.declinationDeg ?? 0) + 360) % 360,
      },
    });
  }

  function scheduleManualFix(): void {
    clock.setTimer(() => {
      if (!getState().isPlaying) {
        emitNextPosition();
      }
      scheduleManualFix();
    }, FIX_INTERVAL_MS);
  }

  if (getState().isClockRunning) {
    scheduleManualFix();
  }
  setInterval(() => {
    const {readings} = getState();
    sensorSource.emitHeading(createHeadingSample(readings, lastFix !== null));
    sensorSource.emitGravity(createGravitySample(readings));
  }, ORIENTATION_INTERVAL_MS);

  return {
    emitNextPosition,
    emitReadings,
    hasFixAtCurrentTime,
    setReadingsFromSample,
    emitSample(sample) {
      const {fix, offsetMs} = sample;
      setReadingsFromSample(sample);
      emitFix({...fix, t: clock.getTimeMs() + fix.t - offsetMs});
    },
    emitInitialValue(sensor) {
      if (sensor === 'pressure') {
        sensorSource.emitPressure(getState().readings.pressureHPa);
      } else if (lastFix && hasFixAtCurrentTime()) {
        emitFix(lastFix);
      }
    },
  };
}
