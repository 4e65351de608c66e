import {getDistanceM} from '../coordinates';
import type {IndexedPoint, Measurement} from '../trip';
import {
  accumulatePoint,
  EMPTY_ACCUMULATOR,
  type Accumulator,
} from './accumulator';
import {getIntervalS} from './distanceWindow';
import {MAX_IMPLIED_SPEED_MPS} from './fix';
import {getMaxStepM} from './getMaxStepM';

export const MAX_ACCURACY_M = 50;
// Below 1 s, because fixes at 1 Hz arrive with jitter.
const MIN_INTERVAL_S = 0.9;
const MIN_STEP_M = 5;
const MAX_CONSECUTIVE_JUMP_COUNT = 4;
const MIN_OUTLIER_DISTANCE_M = 100;

/** Decides which measurements become points. Recording and import share it. */
export interface TrackFilter {
  pointCount: number;
  /** The segment of the next point. */
  segmentIndex: number;
  consecutiveJumpCount: number;
  accumulator: Accumulator;
  /** The totals before the last point, in case that point proves to be an outlier. */
  previousAccumulator: Accumulator;
}

export interface FilterResult {
  filter: TrackFilter;
  /** Null when the measurement is rejected. A point with the `sequence` of the last one replaces it. */
  point: IndexedPoint | null;
}

export const EMPTY_TRACK_FILTER: TrackFilter = {
  pointCount: 0,
  segmentIndex: 0,
  consecutiveJumpCount: 0,
  accumulator: EMPTY_ACCUMULATOR,
  previousAccumulator: EMPTY_ACCUMULATOR,
};

/** Adds a point that is already accepted, such as a stored one. */
export function appendPoint(
  filter: TrackFilter,
  point: IndexedPoint,
): TrackFilter {
  return {
    pointCount: point.sequence + 1,
    segmentIndex: point.segment,
    consecutiveJumpCount: 0,
    accumulator: accumulatePoint(filter.accumulator, point),
    previousAccumulator: filter.accumulator,
  };
}

function acceptMeasurement(
  filter: TrackFilter,
  measurement: Measurement,
): FilterResult {
  // A spread followed by new keys would give every point a slow object layout.
  const point = {
    t: measurement.t,
    lat: measurement.lat,
    lon: measurement.lon,
    hAccM: measurement.hAccM,
    speedMps: measurement.speedMps,
    courseDeg: measurement.courseDeg,
    altGpsM: measurement.altGpsM,
    altFusedM: measurement.altFusedM,
    pressureHPa: measurement.pressureHPa,
    sequence: filter.pointCount,
    segment: filter.segmentIndex,
  };
  return {filter: appendPoint(filter, point), point};
}

/** Returns the point before the last one, unless the last one started its segment. */
function findEarlierPoint({
  previousAccumulator: {lastPoint},
  segmentIndex,
}: TrackFilter): IndexedPoint | null {
  return lastPoint?.segment === segmentIndex ? lastPoint : null;
}

/** Starts the next segment when `measurement` is a jump from the earlier point too. */
function replaceLastPoint(
  filter: TrackFilter,
  measurement: Measurement,
  maxImpliedSpeedMps: number,
): FilterResult {
  const earlierPoint = findEarlierPoint(filter);
  const isJump =
    earlierPoint !== null &&
    getDistanceM(earlierPoint, measurement) >
      getMaxStepM(earlierPoint, measurement, maxImpliedSpeedMps);
  const restoredFilter = {
    ...filter,
    pointCount: filter.pointCount - 1,
    segmentIndex: filter.segmentIndex + (isJump ? 1 : 0),
    accumulator: filter.previousAccumulator,
  };
  return acceptMeasurement(restoredFilter, measurement);
}

/**
 * An outlier within a few hundred meters becomes reachable before the jump count runs out. It shows
 * as a long step after jumps, from a point that started its segment or lies off the earlier one.
 */
function isReturnFromOutlier(
  filter: TrackFilter,
  measurement: Measurement,
  stepM: number,
): boolean {
  if (filter.consecutiveJumpCount === 0 || stepM <= MIN_OUTLIER_DISTANCE_M) {
    return false;
  }
  const earlierPoint = findEarlierPoint(filter);
  return (
    earlierPoint === null || getDistanceM(earlierPoint, measurement) < stepM / 2
  );
}

/** Import raises `maxImpliedSpeedMps` for a flight. */
export function filterMeasurement(
  filter: TrackFilter,
  measurement: Measurement,
  maxImpliedSpeedMps = MAX_IMPLIED_SPEED_MPS,
): FilterResult {
  if (measurement.hAccM > MAX_ACCURACY_M) {
    return {filter, point: null};
  }
  const {lastPoint} = filter.accumulator;
  if (lastPoint === null || measurement.t === null) {
    return acceptMeasurement(filter, measurement);
  }
  const intervalS = getIntervalS(lastPoint, measurement);
  if (intervalS <= 0) {
    return {filter, point: null};
  }
  if (lastPoint.segment !== filter.segmentIndex) {
    return acceptMeasurement(filter, measurement);
  }
  const stepM = getDistanceM(lastPoint, measurement);
  if (intervalS < MIN_INTERVAL_S && stepM < MIN_STEP_M) {
    return {filter, point: null};
  }
  const isJump =
    stepM > getMaxStepM(lastPoint, measurement, maxImpliedSpeedMps);
  if (isJump && filter.consecutiveJumpCount < MAX_CONSECUTIVE_JUMP_COUNT) {
    return {
      filter: {
        ...filter,
        consecutiveJumpCount: filter.consecutiveJumpCount + 1,
      },
      point: null,
    };
  }
  if (isJump || isReturnFromOutlier(filter, measurement, stepM)) {
    return replaceLastPoint(filter, measurement, maxImpliedSpeedMps);
  }
  return acceptMeasurement(filter, measurement);
}
