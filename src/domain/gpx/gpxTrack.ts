import type {Measurement} from '../trip';

/** A point with valid coordinates, before any recording rule. */
export interface GpxPoint extends Measurement {
  /** The unfiltered distance from the first point of the file's segment. */
  pathLengthM: number;
}

export interface GpxSegment {
  points: GpxPoint[];
  /** Only Rhumb's own export states when a segment started and ended. */
  startedAtMs: number | null;
  endedAtMs: number | null;
}

export interface GpxTrackHeader {
  kind: 'track' | 'route';
  /** The track's own name, otherwise the document's. */
  name: string | null;
  /** Null when the file gives its times in UTC, which says nothing about the local time. */
  utcOffsetMinutes: number | null;
  /** Only Rhumb's own export has the last two fields. */
  startedAtMs: number | null;
  exportedPointCount: number | null;
}

/** A track or route, or one part of one that has more points than a trip can hold. */
export interface GpxTrack {
  /** Shared by all parts. A name that follows the points arrives with the last part. */
  header: GpxTrackHeader;
  partIndex: number;
  pointCount: number;
  segments: GpxSegment[];
}

export function createGpxSegment(points: GpxPoint[] = []): GpxSegment {
  return {points, startedAtMs: null, endedAtMs: null};
}

/** Returns the duration or the unfiltered length from the first of `points` to the last. */
export function getSpan(
  points: GpxPoint[],
  field: 't' | 'pathLengthM',
): number {
  return (points.at(-1)?.[field] ?? 0) - (points[0]?.[field] ?? 0);
}
