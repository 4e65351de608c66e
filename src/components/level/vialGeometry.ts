import {scaleLinear} from 'd3-scale';
import {LEVEL_TOLERANCE_DEG, type Tilt} from '../../domain/level';

// Lengths are in the units of the vial's view box.
export const VIAL_SIZE = 352;
export const VIAL_RADIUS = 160;
export const TARGET_RADIUS = 42;
export const BUBBLE_RADIUS = 35;

/** The scale is finer near level. The bubble touches the target ring at the tolerance and stops at the rim. */
export const convertTiltToRadius = scaleLinear(
  [0, LEVEL_TOLERANCE_DEG, 10, 20, 21],
  [0, TARGET_RADIUS - BUBBLE_RADIUS, 80, 120, VIAL_RADIUS - BUBBLE_RADIUS],
).clamp(true);

/** Returns the bubble's offset from the center, toward the high side. `y` points down the screen. */
export function getBubbleOffset({pitchDeg, rollDeg}: Tilt): {
  x: number;
  y: number;
} {
  const tiltDeg = Math.hypot(pitchDeg, rollDeg);
  const unitsPerDeg =
    tiltDeg === 0 ? 0 : convertTiltToRadius(tiltDeg) / tiltDeg;
  return {x: -rollDeg * unitsPerDeg, y: -pitchDeg * unitsPerDeg};
}
