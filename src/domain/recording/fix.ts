import {getDistanceM, type Coordinates} from '../coordinates';

/** A location report. A value that the device marks as invalid is null. */
export interface Fix extends Coordinates {
  /** Whole epoch milliseconds. */
  t: number;
  hAccM: number;
  speedMps: number | null;
  courseDeg: number | null;
  altGpsM: number | null;
  vAccM: number | null;
}

/** A location report as iOS delivers it: a negative accuracy, speed or course is invalid. */
export type RawFix = Record<keyof Fix, number>;

export const MIN_MOVING_SPEED_MPS = 0.5;
/** A faster step between two positions is a jump. */
export const MAX_IMPLIED_SPEED_MPS = 100;

export function convertNegativeToNull(value: number): number | null {
  return value >= 0 ? value : null;
}

/** Returns null when `hAccM` is negative, which marks the position itself as invalid. */
export function normalizeFix(rawFix: RawFix): Fix | null {
  const hAccM = convertNegativeToNull(rawFix.hAccM);
  if (hAccM === null) {
    return null;
  }
  const hasAltitude = rawFix.vAccM > 0;
  return {
    t: Math.round(rawFix.t),
    lat: rawFix.lat,
    lon: rawFix.lon,
    hAccM,
    speedMps: convertNegativeToNull(rawFix.speedMps),
    courseDeg: convertNegativeToNull(rawFix.courseDeg),
    altGpsM: hasAltitude ? rawFix.altGpsM : null,
    vAccM: hasAltitude ? rawFix.vAccM : null,
  };
}

export function applyStandstillThreshold(speedMps: number): number {
  return speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps;
}

/** Returns the device speed, otherwise distance ÷ time since `previousFix`. Null without either, and for a jump. */
export function getLiveSpeedMps(
  fix: Fix,
  previousFix: Fix | null,
): number | null {
  if (fix.speedMps !== null) {
    return applyStandstillThreshold(fix.speedMps);
  }
  if (previousFix === null) {
    return null;
  }
  const intervalS = (fix.t - previousFix.t) / 1000;
  const speedMps = getDistanceM(previousFix, fix) / intervalS;
  return speedMps > MAX_IMPLIED_SPEED_MPS
    ? null
    : applyStandstillThreshold(speedMps);
}
