import type {Segment} from '../trip';
import {findSpeedLimitMps} from './findSpeedLimitMps';
import type {GpxPoint, GpxTrack} from './gpxTrack';
import {relaxAccuracies, removeWrongSpeeds} from './repairSensorFields';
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

/** Changes the points of `track` in place, because a copy would double the memory of an import. */
export function normalizeTrack(track: GpxTrack): NormalizedTrack {
  const pointsBySegment = track.segments.map(segment => segment.points);
  const exportedSegments = findExportedSegments(track);
  if (exportedSegments) {
    return {pointsBySegment, maxImpliedSpeedMps: Infinity, exportedSegments};
  }

  relaxAccuracies(pointsBySegment);
  const timedSegments = repairTimes(pointsBySegment);
  const maxImpliedSpeedMps = timedSegments && findSpeedLimitMps(timedSegments);
  if (timedSegments && maxImpliedSpeedMps) {
    removeWrongSpeeds(timedSegments);
    return {
      pointsBySegment: timedSegments,
      maxImpliedSpeedMps,
      exportedSegments,
    };
  }

  for (const point of pointsBySegment.flat()) {
    point.speedMps = null;
    point.t = null;
  }
  return {pointsBySegment, maxImpliedSpeedMps: Infinity, exportedSegments};
}
