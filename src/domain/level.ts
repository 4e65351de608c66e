import {deviation, mean} from 'd3-array';
import {roundToDigits} from './format/numberFormat';
import type {GravitySample} from './sensorSamples';

export const LEVEL_TOLERANCE_DEG = 1;
/** Reaching level counts again only after a tilt above this. */
const LEVEL_RELEASE_DEG = 2;
/** Half a second of samples. */
const WINDOW_SAMPLE_COUNT = 15;
/** More than half a display step, so that a value between two figures does not alternate. */
const MIN_DEADBAND_DEG = 0.075;

export interface Tilt {
  /** Positive when the top edge is raised. */
  pitchDeg: number;
  /** Positive when the right edge is lowered. */
  rollDeg: number;
}

export interface LevelReading {
  /** The latest samples, without the zero offset. */
  samples: Tilt[];
  /** The mean of `samples`, relative to the zero offset. */
  tilt: Tilt;
  /** `tilt` in steps of 0.1°, with hysteresis. */
  displayedTilt: Tilt;
  /** Follows `displayedTilt`, so that the color always agrees with the figures. */
  isLevel: boolean;
  /** True from reaching level until the tilt exceeds `LEVEL_RELEASE_DEG`. */
  hasReachedLevel: boolean;
}

function getElevationDeg(along: number, across: number): number {
  return (Math.atan2(along, across) * 180) / Math.PI;
}

function convertGravityToTilt({x, y, z}: GravitySample): Tilt {
  return {
    pitchDeg: getElevationDeg(-y, Math.hypot(x, z)),
    rollDeg: getElevationDeg(x, Math.hypot(y, z)),
  };
}

function createTilt(getAngleDeg: (axis: keyof Tilt) => number): Tilt {
  return {pitchDeg: getAngleDeg('pitchDeg'), rollDeg: getAngleDeg('rollDeg')};
}

export function getMeanTilt(samples: Tilt[]): Tilt {
  return createTilt(axis => mean(samples, sample => sample[axis]) ?? 0);
}

/** A figure of `heldTilt` stays until the mean differs from it by more than the sensor's noise. */
function createReading(
  samples: Tilt[],
  offset: Tilt,
  heldTilt: Tilt | null,
  hadReachedLevel: boolean,
): LevelReading {
  const meanTilt = getMeanTilt(samples);
  const tilt = createTilt(axis => meanTilt[axis] - offset[axis]);
  const displayedTilt = createTilt(axis => {
    const noiseDeg = deviation(samples, sample => sample[axis]) ?? 0;
    const deadbandDeg = MIN_DEADBAND_DEG + noiseDeg;
    return heldTilt && Math.abs(tilt[axis] - heldTilt[axis]) < deadbandDeg
      ? heldTilt[axis]
      : roundToDigits(tilt[axis], 1);
  });
  const largestDeg = Math.max(
    Math.abs(displayedTilt.pitchDeg),
    Math.abs(displayedTilt.rollDeg),
  );
  const isLevel = largestDeg <= LEVEL_TOLERANCE_DEG;
  const hasReachedLevel =
    isLevel || (hadReachedLevel && largestDeg <= LEVEL_RELEASE_DEG);
  return {samples, tilt, displayedTilt, isLevel, hasReachedLevel};
}

export function addGravitySample(
  reading: LevelReading | null,
  gravity: GravitySample,
  offset: Tilt,
): LevelReading {
  const samples = [...(reading?.samples ?? []), convertGravityToTilt(gravity)];
  return createReading(
    samples.slice(-WINDOW_SAMPLE_COUNT),
    offset,
    reading?.displayedTilt ?? null,
    reading?.hasReachedLevel ?? false,
  );
}

export function applyZeroOffset(
  {samples, hasReachedLevel}: LevelReading,
  offset: Tilt,
): LevelReading {
  return createReading(samples, offset, null, hasReachedLevel);
}
