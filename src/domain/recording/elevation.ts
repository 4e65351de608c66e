import type {Measurement} from '../trip';
import {getBarometricAltitudeM} from './altitudeFusion';

const MIN_CLIMB_M = 3;
const GPS_SMOOTHING_TIME_CONSTANT_S = 30;

interface AltitudeSample {
  /** `pressure` is the barometric altitude before the first anchor. Only its changes are right. */
  source: 'gps' | 'fused' | 'pressure';
  altM: number;
}

interface Slope {
  source: AltitudeSample['source'];
  smoothedAltM: number;
  isClimbing: boolean;
  /** The peak so far while climbing, otherwise the valley so far. */
  extremeAltM: number;
}

export interface Elevation {
  slope: Slope | null;
  elevGainM: number;
  minAltM: number | null;
  maxAltM: number | null;
}

export const EMPTY_ELEVATION: Elevation = {
  slope: null,
  elevGainM: 0,
  minAltM: null,
  maxAltM: null,
};

function findAltitudeSample({
  altFusedM,
  pressureHPa,
}: Measurement): AltitudeSample | null {
  if (altFusedM !== null) {
    return {source: pressureHPa === null ? 'gps' : 'fused', altM: altFusedM};
  }
  return pressureHPa === null
    ? null
    : {source: 'pressure', altM: getBarometricAltitudeM(pressureHPa)};
}

function advanceSlope(slope: Slope, altM: number, intervalS: number): Slope {
  const {source, isClimbing, extremeAltM} = slope;
  const needsSmoothing = source === 'gps' && intervalS > 0;
  const weight = needsSmoothing
    ? Math.min(1, intervalS / GPS_SMOOTHING_TIME_CONSTANT_S)
    : 1;
  const smoothedAltM = altM * weight + slope.smoothedAltM * (1 - weight);

  const progressM = isClimbing
    ? smoothedAltM - extremeAltM
    : extremeAltM - smoothedAltM;
  if (progressM <= -MIN_CLIMB_M) {
    return {
      source,
      smoothedAltM,
      isClimbing: !isClimbing,
      extremeAltM: smoothedAltM,
    };
  }
  return {
    source,
    smoothedAltM,
    isClimbing,
    extremeAltM: progressM > 0 ? smoothedAltM : extremeAltM,
  };
}

/** Updates the altitude range and the gain, which has a hysteresis of `MIN_CLIMB_M`. */
export function addElevationSample(
  elevation: Elevation,
  point: Measurement,
  intervalS: number,
): Elevation {
  const sample = findAltitudeSample(point);
  if (sample === null) {
    return elevation;
  }
  const {source, altM} = sample;
  const isAbsolute = source !== 'pressure';
  const minAltM = isAbsolute
    ? Math.min(elevation.minAltM ?? altM, altM)
    : elevation.minAltM;
  const maxAltM = isAbsolute
    ? Math.max(elevation.maxAltM ?? altM, altM)
    : elevation.maxAltM;

  // The step from one source to another is not a climb.
  if (elevation.slope?.source !== source) {
    const slope = {
      source,
      smoothedAltM: altM,
      isClimbing: false,
      extremeAltM: altM,
    };
    return {slope, elevGainM: elevation.elevGainM, minAltM, maxAltM};
  }
  const slope = advanceSlope(elevation.slope, altM, intervalS);
  const riseM = Math.max(0, slope.extremeAltM - elevation.slope.extremeAltM);
  return {slope, elevGainM: elevation.elevGainM + riseM, minAltM, maxAltM};
}
