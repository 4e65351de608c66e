import type {Measurement} from '../trip';
import {MAX_DEVICE_SPEED_INTERVAL_S} from './accumulator';
import {getIntervalS} from './distanceWindow';

// Sustained for longer than `MAX_DEVICE_SPEED_INTERVAL_S`, this exceeds an airliner's takeoff.
const MAX_ACCELERATION_MPS2 = 3;
const DEVICE_SPEED_MARGIN = 1.5;

/** A high device speed raises the limit, as on a fast train. */
function getConfirmedSpeedMps(from: Measurement, to: Measurement): number {
  const fromSpeedMps = from.speedMps ?? to.speedMps ?? 0;
  const toSpeedMps = to.speedMps ?? fromSpeedMps;
  return DEVICE_SPEED_MARGIN * Math.min(fromSpeedMps, toSpeedMps);
}

/** Returns the highest mean speed that the device speeds allow across a gap without fixes. */
function getReachableSpeedMps(from: Measurement, to: Measurement): number {
  const intervalS = getIntervalS(from, to);
  if (from.speedMps === null || intervalS <= MAX_DEVICE_SPEED_INTERVAL_S) {
    return Infinity;
  }
  return (
    Math.max(from.speedMps, to.speedMps ?? 0) +
    (MAX_ACCELERATION_MPS2 * intervalS) / 2
  );
}

/** A longer step is a jump. */
export function getMaxStepM(
  from: Measurement,
  to: Measurement,
  maxImpliedSpeedMps: number,
): number {
  const maxSpeedMps = Math.max(
    Math.min(maxImpliedSpeedMps, getReachableSpeedMps(from, to)),
    getConfirmedSpeedMps(from, to),
  );
  return maxSpeedMps * getIntervalS(from, to);
}
