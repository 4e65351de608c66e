import * as v from 'valibot';
import {MAX_TRIP_POINT_COUNT, type Trip} from '../trip';

/** Covers the payload and the points asset. Increment it when an earlier release could not read either. */
export const SYNC_FORMAT_VERSION = 1;

const MINUTES_PER_DAY = 1440;

/** A trip or its tombstone as iCloud holds it, without the points. */
export interface TripRecord {
  tripId: string;
  formatVersion: number;
  /** A `TripPayload` as JSON. */
  payload: string;
}

// Timestamps are compared as strings, so each needs the canonical form with a four-digit year.
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(timestamp => new Date(timestamp).toJSON() === timestamp),
);
const finiteSchema = v.pipe(v.number(), v.finite());
const nonNegativeSchema = v.pipe(finiteSchema, v.minValue(0));

const tombstoneSchema = v.object({
  deleted: v.literal(true),
  updatedAt: timestampSchema,
});

const liveTripSchema = v.object({
  deleted: v.literal(false),
  updatedAt: timestampSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  utcOffsetMinutes: v.pipe(
    v.number(),
    v.minValue(-MINUTES_PER_DAY),
    v.maxValue(MINUTES_PER_DAY),
  ),
  pointCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_TRIP_POINT_COUNT),
  ),
  distanceM: nonNegativeSchema,
  movingTimeS: v.nullable(nonNegativeSchema),
  totalTimeS: v.nullable(nonNegativeSchema),
  avgSpeedMps: v.nullable(nonNegativeSchema),
  maxSpeedMps: v.nullable(nonNegativeSchema),
  elevGainM: nonNegativeSchema,
  minAltM: v.nullable(finiteSchema),
  maxAltM: v.nullable(finiteSchema),
  startAddress: v.nullable(v.string()),
  endAddress: v.nullable(v.string()),
});

const payloadSchema = v.variant('deleted', [tombstoneSchema, liveTripSchema]);
const payloadJsonSchema = v.pipe(v.string(), v.parseJson(), payloadSchema);

export type TripPayload = v.InferOutput<typeof payloadSchema>;
export type LiveTripPayload = v.InferOutput<typeof liveTripSchema>;

/** Keeps only the fields of the format. Throws for a trip that other devices would reject. */
export function encodeTripRecord(trip: Trip): TripRecord {
  return {
    tripId: trip.id,
    formatVersion: SYNC_FORMAT_VERSION,
    payload: JSON.stringify(v.parse(payloadSchema, trip)),
  };
}

/** Returns null when the record is invalid or has an unsupported `formatVersion`. */
export function decodeTripRecord(record: TripRecord): TripPayload | null {
  if (record.formatVersion !== SYNC_FORMAT_VERSION) {
    return null;
  }
  const result = v.safeParse(payloadJsonSchema, record.payload);
  return result.success ? result.output : null;
}
