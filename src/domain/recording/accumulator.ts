import type {IndexedPoint, TripStatistics} from '../trip';
import {
  extendWindow,
  getIntervalS,
  getWindowLengthM,
  getWindowSpeedMps,
  isDeviceSpeedStuck,
  isWindowMoving,
  openWindow,
  shouldCloseWindow,
  type DistanceWindow,
} from './distanceWindow';
import {addElevationSample, EMPTY_ELEVATION, type Elevation} from './elevation';
import {applyStandstillThreshold} from './fix';
import {
  addMedianSample,
  EMPTY_MEDIAN_PEAK,
  restartMedianSeries,
  type MedianPeak,
} from './medianPeak';

/** A device speed says nothing about a longer interval before it, such as a tunnel or a rest. */
export const MAX_DEVICE_SPEED_INTERVAL_S = 10;

/** The running totals of a track. Its size does not depend on the point count. */
export interface Accumulator {
  lastPoint: IndexedPoint | null;
  window: DistanceWindow | null;
  /** Excludes the open window. */
  distanceM: number;
  movingTimeS: number;
  /** Time without a device speed, which counts if the open window closes as moving. */
  undecidedTimeS: number;
  deviceSpeeds: MedianPeak;
  windowSpeeds: MedianPeak;
  elevation: Elevation;
}

export const EMPTY_ACCUMULATOR: Accumulator = {
  lastPoint: null,
  window: null,
  distanceM: 0,
  movingTimeS: 0,
  undecidedTimeS: 0,
  deviceSpeeds: EMPTY_MEDIAN_PEAK,
  windowSpeeds: EMPTY_MEDIAN_PEAK,
  elevation: EMPTY_ELEVATION,
};

function closeWindow(
  accumulator: Accumulator,
  window: DistanceWindow,
): Accumulator {
  const uncountedTimeS = isDeviceSpeedStuck(window)
    ? window.durationS
    : accumulator.undecidedTimeS;
  return {
    ...accumulator,
    window: openWindow(window.lastPoint),
    distanceM: accumulator.distanceM + getWindowLengthM(window),
    movingTimeS:
      accumulator.movingTimeS + (isWindowMoving(window) ? uncountedTimeS : 0),
    undecidedTimeS: 0,
    windowSpeeds: addMedianSample(
      accumulator.windowSpeeds,
      getWindowSpeedMps(window),
    ),
  };
}

function closeWindowIfMoving(accumulator: Accumulator): Accumulator {
  const {window} = accumulator;
  return window !== null && isWindowMoving(window)
    ? closeWindow(accumulator, window)
    : accumulator;
}

function startSegment(accumulator: Accumulator): Accumulator {
  const totals = closeWindowIfMoving(accumulator);
  return {
    ...totals,
    window: null,
    undecidedTimeS: 0,
    deviceSpeeds: restartMedianSeries(totals.deviceSpeeds),
    windowSpeeds: restartMedianSeries(totals.windowSpeeds),
    elevation: {...totals.elevation, slope: null},
  };
}

export function accumulatePoint(
  accumulator: Accumulator,
  point: IndexedPoint,
): Accumulator {
  const previous =
    accumulator.lastPoint?.segment === point.segment
      ? accumulator
      : startSegment(accumulator);
  const intervalS = previous.window
    ? getIntervalS(previous.window.lastPoint, point)
    : 0;
  const window = previous.window
    ? extendWindow(previous.window, point)
    : openWindow(point);
  const speedMps =
    point.speedMps === null ? null : applyStandstillThreshold(point.speedMps);
  const isIntervalDecided =
    speedMps !== null && intervalS <= MAX_DEVICE_SPEED_INTERVAL_S;

  const next: Accumulator = {
    lastPoint: point,
    window,
    distanceM: previous.distanceM,
    movingTimeS:
      previous.movingTimeS +
      (isIntervalDecided && speedMps > 0 ? intervalS : 0),
    undecidedTimeS:
      previous.undecidedTimeS + (isIntervalDecided ? 0 : intervalS),
    deviceSpeeds:
      speedMps === null
        ? previous.deviceSpeeds
        : addMedianSample(previous.deviceSpeeds, speedMps),
    windowSpeeds: previous.windowSpeeds,
    elevation: addElevationSample(previous.elevation, point, intervalS),
  };
  return shouldCloseWindow(window) ? closeWindow(next, window) : next;
}

function getMeanSpeedMps({distanceM, movingTimeS}: Accumulator): number {
  return movingTimeS > 0 ? distanceM / movingTimeS : 0;
}

/** False when the device speeds were missing or 0 during most of the movement. */
export function hasCredibleDeviceSpeeds(accumulator: Accumulator): boolean {
  return (
    (accumulator.deviceSpeeds.peak ?? 0) > getMeanSpeedMps(accumulator) / 2
  );
}

/** Null when neither series had three samples. */
function getTopSpeedMps(accumulator: Accumulator): number | null {
  const {deviceSpeeds, windowSpeeds} = accumulator;
  if (hasCredibleDeviceSpeeds(accumulator) || windowSpeeds.peak === null) {
    return deviceSpeeds.peak;
  }
  return Math.max(windowSpeeds.peak, deviceSpeeds.peak ?? 0);
}

/** Returns the statistics as if the track ended here. `totalTimeS` is null for a track without times. */
export function getStatistics(
  accumulator: Accumulator,
  totalTimeS: number | null,
): TripStatistics {
  const totals = closeWindowIfMoving(accumulator);
  const {distanceM, movingTimeS} = totals;
  const {elevGainM, minAltM, maxAltM} = totals.elevation;
  const hasTimes = totalTimeS !== null;
  const meanSpeedMps = getMeanSpeedMps(totals);
  const maxSpeedMps = getTopSpeedMps(totals) ?? meanSpeedMps;
  return {
    distanceM,
    movingTimeS: hasTimes ? movingTimeS : null,
    totalTimeS,
    // Creeping adds distance but no moving time, which can lift the quotient above the top speed.
    avgSpeedMps: hasTimes ? Math.min(meanSpeedMps, maxSpeedMps) : null,
    maxSpeedMps: hasTimes ? maxSpeedMps : null,
    elevGainM,
    minAltM,
    maxAltM,
  };
}
