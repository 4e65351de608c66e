import type {Measurement} from '../trip';

const MIN_CLIMB_M = 3;
const GPS_SMOOTHING_TIME_CONSTANT_S = 30;

interface Slope {
  isBarometric: boolean;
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

function advanceSlope(slope: Slope, altM: number, intervalS: number): Slope {
  const {isBarometric, isClimbing, extremeAltM} = slope;
  const needsSmoothing = !isBarometric && intervalS > 0;
  const weight = needsSmoothing
    ? Math.min(1, intervalS / GPS_SMOOTHING_TIME_CONSTANT_S)
    : 1;
  const smoothedAltM = altM * weight + slope.smoothedAltM * (1 - weight);

  const progressM = isClimbing
    ? smoothedAltM - extremeAltM
    : extremeAltM - smoothedAltM;
  if (progressM <= -MIN_CLIMB_M) {
    return {
      isBarometric,
      smoothedAltM,
      isClimbing: !isClimbing,
      extremeAltM: smoothedAltM,
    };
  }
  return {
    isBarometric,
    smoothedAltM,
    isClimbing,
    extremeAltM: progressM > 0 ? smoothedAltM : extremeAltM,
  };
}

/** Counts each climb from valley to peak once it reaches `MIN_CLIMB_M`. An equal fall ends the climb. */
export function addElevationSample(
  elevation: Elevation,
  point: Measurement,
  intervalS: number,
): Elevation {
  const altM = point.altFusedM;
  if (altM === null) {
    return elevation;
  }
  const minAltM = Math.min(elevation.minAltM ?? altM, altM);
  const maxAltM = Math.max(elevation.maxAltM ?? altM, altM);
  const isBarometric = point.pressureHPa !== null;

  // The step between GPS altitude and barometric altitude is not a climb.
  if (elevation.slope?.isBarometric !== isBarometric) {
    const slope = {
      isBarometric,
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
