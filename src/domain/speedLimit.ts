import {range} from 'd3-array';
import {getSpeedFractionDigits, roundToDigits} from './format/numberFormat';
import {SPEED_FACTORS, type SpeedUnit} from './units';

const DEFAULT_LIMITS: Record<SpeedUnit, number> = {mps: 14, kmh: 50, mph: 30};

// Single steps for walking and running, then those of road signs.
const ROAD_LIMITS = [...range(1, 20), ...range(20, 301, 5)];
const SELECTABLE_LIMITS: Record<SpeedUnit, number[]> = {
  mps: range(1, 101),
  kmh: ROAD_LIMITS,
  mph: ROAD_LIMITS,
};

// Wider than the noise of GPS speed, so that cruising at the limit alerts only once.
const HYSTERESIS_MPS = 0.5;

function getDisplayedSpeed(speedMps: number, speedUnit: SpeedUnit): number {
  const speed = speedMps * SPEED_FACTORS[speedUnit];
  return roundToDigits(speed, getSpeedFractionDigits(speed));
}

export function getDefaultSpeedLimitMps(speedUnit: SpeedUnit): number {
  return DEFAULT_LIMITS[speedUnit] / SPEED_FACTORS[speedUnit];
}

/** Returns the next selectable limit in `direction`, or `limitMps` at the end of the range. */
export function stepSpeedLimitMps(
  limitMps: number,
  speedUnit: SpeedUnit,
  direction: 'up' | 'down',
): number {
  const limit = getDisplayedSpeed(limitMps, speedUnit);
  const limits = SELECTABLE_LIMITS[speedUnit];
  const nextLimit =
    direction === 'up'
      ? limits.find(candidate => candidate > limit)
      : limits.filter(candidate => candidate < limit).at(-1);
  return nextLimit === undefined
    ? limitMps
    : nextLimit / SPEED_FACTORS[speedUnit];
}

interface LimitCheck {
  speedMps: number;
  limitMps: number;
  speedUnit: SpeedUnit;
  wasOverLimit: boolean;
}

/** The alert starts when the number on screen passes the limit, and ends clearly below it. */
export function isOverSpeedLimit({
  speedMps,
  limitMps,
  speedUnit,
  wasOverLimit,
}: LimitCheck): boolean {
  if (wasOverLimit) {
    return speedMps > Math.max(0, limitMps - HYSTERESIS_MPS);
  }
  return (
    getDisplayedSpeed(speedMps, speedUnit) >
    getDisplayedSpeed(limitMps, speedUnit)
  );
}
