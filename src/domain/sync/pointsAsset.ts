import * as v from 'valibot';
import type {Segment, TrackPoint} from '../trip';
import {SyncError} from './SyncError';

/** The range of a JavaScript `Date`. */
const MAX_TIME_MS = 8.64e15;

/** One line of a points asset. */
export interface AssetPage {
  segments: Segment[];
  points: TrackPoint[];
}

function createRangeSchema(maxMagnitude: number): v.GenericSchema<number> {
  return v.custom<number>(
    value => typeof value === 'number' && Math.abs(value) <= maxMagnitude,
  );
}

const indexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timeMsSchema = createRangeSchema(MAX_TIME_MS);
const finiteSchema = createRangeSchema(Number.MAX_VALUE);
const readingSchema = v.nullable(finiteSchema);

const pointRowSchema = v.tuple([
  v.string(),
  indexSchema,
  v.nullable(timeMsSchema),
  createRangeSchema(90),
  createRangeSchema(180),
  finiteSchema,
  readingSchema,
  readingSchema,
  readingSchema,
  readingSchema,
  readingSchema,
]);

const lineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    segments: v.array(
      v.object({
        index: indexSchema,
        startedAtMs: timeMsSchema,
        endedAtMs: timeMsSchema,
      }),
    ),
    points: v.array(pointRowSchema),
  }),
);

type PointRow = v.InferOutput<typeof pointRowSchema>;

function convertPointToRow(point: TrackPoint): PointRow {
  return [
    point.id,
    point.segment,
    point.t,
    point.lat,
    point.lon,
    point.hAccM,
    point.speedMps,
    point.courseDeg,
    point.altGpsM,
    point.altFusedM,
    point.pressureHPa,
  ];
}

function convertRowToPoint(
  row: PointRow,
  tripId: string,
  sequence: number,
): TrackPoint {
  return {
    tripId,
    sequence,
    id: row[0],
    segment: row[1],
    t: row[2],
    lat: row[3],
    lon: row[4],
    hAccM: row[5],
    speedMps: row[6],
    courseDeg: row[7],
    altGpsM: row[8],
    altFusedM: row[9],
    pressureHPa: row[10],
  };
}

/** Returns one line of ASCII, with its line feed. */
export function encodeAssetPage({segments, points}: AssetPage): string {
  return `${JSON.stringify({segments, points: points.map(convertPointToRow)})}\n`;
}

/** Numbers the points from `firstSequence`. Throws `invalidAsset` for a malformed `line`. */
export function decodeAssetPage(
  line: string,
  tripId: string,
  firstSequence: number,
): AssetPage {
  const result = v.safeParse(lineSchema, line, {abortEarly: true});
  if (!result.success) {
    throw new SyncError(
      'invalidAsset',
      `asset of trip ${tripId} has an invalid line at sequence ${firstSequence}`,
    );
  }
  return {
    segments: result.output.segments,
    points: result.output.points.map((row, index) =>
      convertRowToPoint(row, tripId, firstSequence + index),
    ),
  };
}
