import type {Fix} from './fix';

const MAX_ANCHOR_ACCURACY_M = 10;
const ANCHOR_TIME_CONSTANT_S = 1200;

export interface AltitudeFusion {
  /** Null without a barometer. */
  pressureHPa: number | null;
  /** GPS altitude minus barometric altitude. Null before the first anchor. */
  offsetM: number | null;
}

export const INITIAL_ALTITUDE_FUSION: AltitudeFusion = {
  pressureHPa: null,
  offsetM: null,
};

/** The standard atmosphere. Unlike CoreMotion's relative altitude, it survives a sensor restart. */
export function getBarometricAltitudeM(pressureHPa: number): number {
  return 44330 * (1 - (pressureHPa / 1013.25) ** (1 / 5.255));
}

/**
 * Moves the offset toward the one that `fix` implies. Replacing it would copy the GPS noise into
 * the fused altitude. `intervalS` is the time since the previous fix.
 */
export function anchorAltitude(
  fusion: AltitudeFusion,
  fix: Fix,
  intervalS: number,
): AltitudeFusion {
  const {pressureHPa, offsetM} = fusion;
  const isAccurate = fix.vAccM !== null && fix.vAccM <= MAX_ANCHOR_ACCURACY_M;
  if (pressureHPa === null || fix.altGpsM === null || !isAccurate) {
    return fusion;
  }
  const measuredOffsetM = fix.altGpsM - getBarometricAltitudeM(pressureHPa);
  if (offsetM === null) {
    return {pressureHPa, offsetM: measuredOffsetM};
  }
  const weight = Math.min(1, intervalS / ANCHOR_TIME_CONSTANT_S);
  return {pressureHPa, offsetM: offsetM + (measuredOffsetM - offsetM) * weight};
}

/** Returns `altGpsM` without a barometer, and null while a barometer has no anchor. */
export function getFusedAltitudeM(
  {pressureHPa, offsetM}: AltitudeFusion,
  altGpsM: number | null,
): number | null {
  if (pressureHPa === null) {
    return altGpsM;
  }
  return offsetM === null
    ? null
    : getBarometricAltitudeM(pressureHPa) + offsetM;
}
