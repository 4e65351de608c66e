import {getDistanceM} from '../coordinates';
import type {Measurement} from '../trip';
import {MIN_MOVING_SPEED_MPS} from './fix';
import {getGpsStatus} from './gpsStatus';

const MIN_DISPLACEMENT_M = 5;
const MIN_DURATION_WITHOUT_SPEED_S = 10;
const MAX_PATH_TO_DISPLACEMENT_RATIO = 2;

/** Consecutive points that count as distance only once they show motion, so that drift adds nothing. */
export interface DistanceWindow {
  firstPoint: Measurement;
  lastPoint: Measurement;
  durationS: number;
  /** The straight distance from `firstPoint` to `lastPoint`. */
  displacementM: number;
  /** The sum of the distances between consecutive points. */
  pathLengthM: number;
  hasOnlyGoodPoints: boolean;
  /** The highest device speed after `firstPoint`, or 0 without any. */
  maxDeviceSpeedMps: number;
}

/** Returns 0 for points without times. */
export function getIntervalS(from: Measurement, to: Measurement): number {
  return from.t === null || to.t === null ? 0 : (to.t - from.t) / 1000;
}

export function openWindow(point: Measurement): DistanceWindow {
  return {
    firstPoint: point,
    lastPoint: point,
    durationS: 0,
    displacementM: 0,
    pathLengthM: 0,
    hasOnlyGoodPoints: getGpsStatus(point.hAccM) === 'good',
    maxDeviceSpeedMps: 0,
  };
}

export function extendWindow(
  window: DistanceWindow,
  point: Measurement,
): DistanceWindow {
  const {firstPoint, lastPoint} = window;
  const stepM = getDistanceM(lastPoint, point);
  return {
    firstPoint,
    lastPoint: point,
    durationS: getIntervalS(firstPoint, point),
    displacementM:
      firstPoint === lastPoint ? stepM : getDistanceM(firstPoint, point),
    pathLengthM: window.pathLengthM + stepM,
    hasOnlyGoodPoints:
      window.hasOnlyGoodPoints && getGpsStatus(point.hAccM) === 'good',
    maxDeviceSpeedMps: Math.max(window.maxDeviceSpeedMps, point.speedMps ?? 0),
  };
}

export function isWindowMoving({
  displacementM,
  durationS,
}: DistanceWindow): boolean {
  return durationS > 0 && displacementM / durationS >= MIN_MOVING_SPEED_MPS;
}

/** True when the positions show sustained motion that no device speed reports. */
export function isDeviceSpeedStuck(window: DistanceWindow): boolean {
  return (
    window.maxDeviceSpeedMps === 0 &&
    window.durationS >= MIN_DURATION_WITHOUT_SPEED_S &&
    isWindowMoving(window)
  );
}

export function shouldCloseWindow({
  firstPoint,
  lastPoint,
  displacementM,
  durationS,
}: DistanceWindow): boolean {
  // Without times, drift cannot be told from motion, so every step counts.
  if (lastPoint.t === null) {
    return true;
  }
  if (displacementM < MIN_DISPLACEMENT_M) {
    return false;
  }
  const isConfirmedByDeviceSpeed =
    lastPoint.speedMps !== null &&
    lastPoint.speedMps >=
      Math.max(MIN_MOVING_SPEED_MPS, displacementM / durationS / 2);
  const exceedsPositionError =
    durationS >= MIN_DURATION_WITHOUT_SPEED_S &&
    displacementM >= firstPoint.hAccM + lastPoint.hAccM;
  return isConfirmedByDeviceSpeed || exceedsPositionError;
}

/** Returns the path length when it is credible, otherwise the displacement. */
export function getWindowLengthM(window: DistanceWindow): number {
  const isPathCredible =
    isWindowMoving(window) &&
    window.hasOnlyGoodPoints &&
    window.pathLengthM <= MAX_PATH_TO_DISPLACEMENT_RATIO * window.displacementM;
  return isPathCredible ? window.pathLengthM : window.displacementM;
}

export function getWindowSpeedMps(window: DistanceWindow): number {
  return isWindowMoving(window)
    ? getWindowLengthM(window) / window.durationS
    : 0;
}
