import {bearing} from '@turf/bearing';
import type {Coordinates} from './coordinates';
import type {HeadingSample} from './sensorSamples';
import type {Settings} from './settings';

const MAX_CALIBRATED_ACCURACY_DEG = 25;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export interface Heading extends HeadingSample {
  /** Clockwise from `northRef`. */
  headingDeg: number;
  northRef: Settings['northRef'];
}

/** Falls back to magnetic north when `sample` has no true heading. */
export function resolveHeading(
  sample: HeadingSample,
  northRef: Settings['northRef'],
): Heading {
  return northRef === 'true' && sample.trueHeadingDeg !== null
    ? {...sample, headingDeg: sample.trueHeadingDeg, northRef}
    : {...sample, headingDeg: sample.magneticHeadingDeg, northRef: 'magnetic'};
}

export function needsCalibration({accuracyDeg}: HeadingSample): boolean {
  return accuracyDeg === null || accuracyDeg > MAX_CALIBRATED_ACCURACY_DEG;
}

function normalizeAngleDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shorter turn, from −180 to 180. Clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}

/** Returns whole degrees from 0 to 359. */
export function roundBearingDeg(bearingDeg: number): number {
  return normalizeAngleDeg(Math.round(bearingDeg));
}

export function getCompassPoint(
  bearingDeg: number,
): (typeof COMPASS_POINTS)[number] {
  // The sector after NW is the western half of N.
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'N';
}

/**
 * Returns the whole-degree heading on screen as a magnetic bearing. That names the same direction
 * whichever north reference applies later.
 */
export function getLockBearingDeg(heading: Heading): number {
  const roundingDeg = Math.round(heading.headingDeg) - heading.headingDeg;
  return heading.magneticHeadingDeg + roundingDeg;
}

/** Converts to whole degrees from the north reference of `heading`. */
export function convertMagneticBearing(
  magneticBearingDeg: number,
  {headingDeg, magneticHeadingDeg}: Heading,
): number {
  return roundBearingDeg(magneticBearingDeg + headingDeg - magneticHeadingDeg);
}

/** Converts to whole degrees from the north reference of `heading`. Returns null when true north is unknown. */
export function convertTrueBearing(
  trueBearingDeg: number,
  {headingDeg, trueHeadingDeg}: Heading,
): number | null {
  return trueHeadingDeg === null
    ? null
    : roundBearingDeg(trueBearingDeg + headingDeg - trueHeadingDeg);
}

/** Returns the initial bearing of the great circle, from −180 to 180. */
export function getTrueBearingDeg(from: Coordinates, to: Coordinates): number {
  return bearing([from.lon, from.lat], [to.lon, to.lat]);
}
