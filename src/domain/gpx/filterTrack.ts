import {sum} from 'd3-array';
import {getStatistics} from '../recording/accumulator';
import {EMPTY_TRACK_FILTER, filterMeasurement} from '../recording/trackFilter';
import type {IndexedPoint, Segment, TripStatistics} from '../trip';
import type {NormalizedTrack} from './normalizeTrack';

interface FilteredTrack {
  pointCount: number;
  segments: Segment[];
  statistics: TripStatistics;
}

/** A segment lasts from its first point to its last. */
function extendSegments(segments: Segment[], {t, segment}: IndexedPoint): void {
  if (t === null) {
    return;
  }
  segments[segment] ??= {index: segment, startedAtMs: t, endedAtMs: t};
  segments[segment].endedAtMs = t;
}

/**
 * Runs `track` through the recorder's filter and accumulator, and passes the accepted points to
 * `storePage`. A point replaces an earlier one with the same `sequence`.
 */
export async function filterTrack(
  {pointsBySegment, maxImpliedSpeedMps, exportedSegments}: NormalizedTrack,
  pageSize: number,
  storePage: (points: IndexedPoint[]) => Promise<void>,
): Promise<FilteredTrack> {
  const derivedSegments: Segment[] = [];
  let filter = EMPTY_TRACK_FILTER;
  const page: IndexedPoint[] = [];

  for (const measurements of pointsBySegment) {
    for (const measurement of measurements) {
      const result = filterMeasurement(filter, measurement, maxImpliedSpeedMps);
      filter = result.filter;
      if (result.point) {
        page.push(result.point);
        extendSegments(derivedSegments, result.point);
      }
      if (page.length === pageSize) {
        await storePage(page.splice(0));
      }
    }
    // Only a recorded segment has a duration without having points.
    const {segmentIndex, accumulator} = filter;
    if (exportedSegments || accumulator.lastPoint?.segment === segmentIndex) {
      filter = {...filter, segmentIndex: segmentIndex + 1};
    }
  }
  if (page.length > 0) {
    await storePage(page);
  }

  const segments = exportedSegments ?? derivedSegments;
  const totalTimeS =
    segments.length > 0
      ? sum(segments, segment => segment.endedAtMs - segment.startedAtMs) / 1000
      : null;
  return {
    pointCount: filter.pointCount,
    segments,
    statistics: getStatistics(filter.accumulator, totalTimeS),
  };
}
