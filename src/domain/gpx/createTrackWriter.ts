import type {IndexedPoint, Segment, Trip} from '../trip';
import {
  formatPoint,
  formatSegmentEnd,
  formatTrackStart,
  SEGMENT_START,
  TRACK_END,
} from './formatGpx';

/** Formats one `trk` element in pieces: its start, each page of points in order, and its end. */
interface TrackWriter {
  formatStart(): string;
  formatPoints(points: IndexedPoint[]): string;
  formatEnd(): string;
}

export function createTrackWriter(
  trip: Trip,
  segments: Segment[],
): TrackWriter {
  let openSegmentIndex = 0;

  /** Also writes segments without points, which count toward the total time. */
  function advanceToSegment(segmentIndex: number): string {
    let text = '';
    while (openSegmentIndex < segmentIndex) {
      text += formatSegmentEnd(segments[openSegmentIndex]) + SEGMENT_START;
      openSegmentIndex += 1;
    }
    return text;
  }

  return {
    formatStart: () => formatTrackStart(trip) + SEGMENT_START,
    formatPoints: points =>
      points
        .map(point => advanceToSegment(point.segment) + formatPoint(point))
        .join(''),
    formatEnd: () =>
      advanceToSegment(segments.length - 1) +
      formatSegmentEnd(segments.at(-1)) +
      TRACK_END,
  };
}
