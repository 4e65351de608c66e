import {MIN_MOVING_SPEED_MPS} from '../recording/fix';
import {MAX_ACCURACY_M} from '../recording/trackFilter';
import type {Segment} from '../trip';
import {findSpeedLimitMps} from './findSpeedLimitMps';
import type {GpxPoint, GpxTrack} from './gpxTrack';
import {repairTimes} from './repairTimes';

/** Input for the recorder's filter: either every point has a time, in order, or none has. */
export interface NormalizedTrack {
  pointsBySegment: GpxPoint[][];
  maxImpliedSpeedMps: number;
  /** The segments of Rhumb's own export. Those of other tracks follow from their points. */
  exportedSegments: Segment[] | null;
}

/** Returns null unless `track` is a timed export of Rhumb's that no editor has trimmed or retimed. */
function findExportedSegments({header, segments}: GpxTrack): Segment[] | null {
  const exportedSegments: Segment[] = [];
  let pointCount = 0;
  let lastTimeMs = -Infinity;
  for (const [index, {points, startedAtMs, endedAtMs}] of segments.entries()) {
    if (startedAtMs === null || endedAtMs === null || endedAtMs < startedAtMs) {
      return null;
    }
    for (const {t} of points) {
      if (t === null || t <= lastTimeMs || t < startedAtMs || t > endedAtMs) {
        return null;
      }
      lastTimeMs = t;
    }
    pointCount += points.length;
    exportedSegments.push({index, startedAtMs, endedAtMs});
  }
  return pointCount === header.exportedPointCount ? exportedSegments : null;
}

function removeSpeeds(points: GpxPoint[]): void {
  for (const point of points) {
    point.speedMps = null;
  }
}

/** Neutralizes a field that would otherwise cost the track its moving time or most of its points. */
function repairSensorFields(points: GpxPoint[]): void {
  if (!points.some(point => (point.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS)) {
    removeSpeeds(points);
  }
  const inaccuratePoints = points.filter(point => point.hAccM > MAX_ACCURACY_M);
  if (inaccuratePoints.length >= points.length / 2) {
    for (const point of inaccuratePoints) {
      point.hAccM = MAX_ACCURACY_M;
    }
  }
}

/** Changes the points of `track` in place, because a copy would double the memory of an import. */
export function normalizeTrack(track: GpxTrack): NormalizedTrack {
  const pointsBySegment = track.segments.map(segment => segment.points);
  const exportedSegments = findExportedSegments(track);
  if (exportedSegments) {
    return {pointsBySegment, maxImpliedSpeedMps: Infinity, exportedSegments};
  }

  const points = pointsBySegment.flat();
  repairSensorFields(points);
  const timedSegments = repairTimes(pointsBySegment);
  const maxImpliedSpeedMps = timedSegments && findSpeedLimitMps(timedSegments);
  if (timedSegments && maxImpliedSpeedMps) {
    return {
      pointsBySegment: timedSegments,
      maxImpliedSpeedMps,
      exportedSegments,
    };
  }

  removeSpeeds(points);
  for (const point of points) {
    point.t = null;
  }
  return {pointsBySegment, maxImpliedSpeedMps: Infinity, exportedSegments};
}
