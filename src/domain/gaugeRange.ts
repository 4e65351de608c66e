import {SPEED_FACTORS, type SpeedUnit} from './units';

const MAX_GAUGE_FILL = 0.95;

// Walking, cycling, road, motorway and train. Each divides into six whole steps.
const GAUGE_RANGES: Record<SpeedUnit, number[]> = {
  mps: [6, 18, 30, 60, 120],
  kmh: [12, 60, 120, 180, 360],
  mph: [6, 30, 60, 120, 240],
};
const FLIGHT_RANGES: Record<SpeedUnit, number> = {
  mps: 360,
  kmh: 1200,
  mph: 720,
};

/** Returns the end of the gauge's scale in `speedUnit`: the smallest range that holds `peakSpeedMps`. */
export function getGaugeRange(
  peakSpeedMps: number,
  speedUnit: SpeedUnit,
): number {
  const peakSpeed = peakSpeedMps * SPEED_FACTORS[speedUnit];
  return (
    GAUGE_RANGES[speedUnit].find(
      range => peakSpeed <= range * MAX_GAUGE_FILL,
    ) ?? FLIGHT_RANGES[speedUnit]
  );
}
