import type {Coordinates} from './coordinates';

export const MAX_TRIP_POINT_COUNT = 200_000;
export const MIN_TRIP_POINT_COUNT = 2;

/** Time and speed figures are null for an imported track without usable times. */
export interface TripStatistics {
  distanceM: number;
  movingTimeS: number | null;
  totalTimeS: number | null;
  avgSpeedMps: number | null;
  maxSpeedMps: number | null;
  elevGainM: number;
  minAltM: number | null;
  maxAltM: number | null;
}

/** `startedAt`, `endedAt` and `updatedAt` are UTC, as `Date.toISOString` formats them. */
export interface Trip extends TripStatistics {
  id: string;
  name: string;
  startedAt: string;
  endedAt: string | null;
  /** The device's offset at the start, so that a trip keeps its local time after travel. */
  utcOffsetMinutes: number;
  status: 'recording' | 'paused' | 'finished';
  pointCount: number;
  startAddress: string | null;
  endAddress: string | null;
  updatedAt: string;
  deleted: boolean;
  syncState: 'local' | 'synced' | 'pending';
}

/** A deleted trip keeps only what sync needs, and nothing that describes the trip. */
export const TOMBSTONE_FIELDS: Omit<Trip, 'id' | 'updatedAt' | 'syncState'> = {
  name: '',
  startedAt: new Date(0).toISOString(),
  endedAt: null,
  utcOffsetMinutes: 0,
  status: 'finished',
  pointCount: 0,
  distanceM: 0,
  movingTimeS: null,
  totalTimeS: null,
  avgSpeedMps: null,
  maxSpeedMps: null,
  elevGainM: 0,
  minAltM: null,
  maxAltM: null,
  startAddress: null,
  endAddress: null,
  deleted: true,
};

/** What the sensors reported at one position. */
export interface Measurement extends Coordinates {
  /** Epoch milliseconds. Null for every point of an imported track without usable times. */
  t: number | null;
  hAccM: number;
  /** The device's own speed, never a derived one. */
  speedMps: number | null;
  courseDeg: number | null;
  altGpsM: number | null;
  altFusedM: number | null;
  pressureHPa: number | null;
}

/** An accepted measurement with its position in a track. Both indexes start at 0. */
export interface IndexedPoint extends Measurement {
  sequence: number;
  segment: number;
}

export interface TrackPoint extends IndexedPoint {
  id: string;
  tripId: string;
}

/** An uninterrupted period of recording. It may contain no points. A track without times has none. */
export interface Segment {
  index: number;
  startedAtMs: number;
  endedAtMs: number;
}
