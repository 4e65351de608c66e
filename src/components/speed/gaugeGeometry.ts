import {getPolarPoint} from '../common/polarGeometry';

export const GAUGE_VIEW_BOX = '-180 -180 360 360';
export const GAUGE_RADIUS = 156;
export const GAUGE_STROKE_WIDTH = 16;
/** The arc is open at the bottom, so the gauge is wider than it is tall. */
export const GAUGE_ASPECT_RATIO = 1.22;

const SWEEP_DEG = 240;

/** `fraction` is the position on the scale, from 0 to 1. */
export function getGaugeAngleDeg(fraction: number): number {
  'worklet';
  return (fraction - 0.5) * SWEEP_DEG;
}

const arcEnd = getPolarPoint(GAUGE_RADIUS, SWEEP_DEG / 2);

export const GAUGE_ARC_PATH = `M${-arcEnd.x} ${arcEnd.y}A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 1 1 ${arcEnd.x} ${arcEnd.y}`;
export const GAUGE_ARC_LENGTH = (GAUGE_RADIUS * SWEEP_DEG * Math.PI) / 180;
