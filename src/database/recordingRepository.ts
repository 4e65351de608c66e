import {sum} from 'd3-array';
import type {Coordinates} from '../domain/coordinates';
import {
  getRecordingStatistics,
  type Recording,
} from '../domain/recording/recording';
import {appendPoint, EMPTY_TRACK_FILTER} from '../domain/recording/trackFilter';
import type {SqlDriver, SqlStatement} from '../services/SqlDriver';
import {readPointPages} from './pointRepository';
import {buildSegmentUpsert, listSegments} from './segmentRepository';
import {buildTripInsert, buildTripUpdate} from './tripRepository';

export function buildStartStatements(
  recording: Recording,
  name: string,
  utcOffsetMinutes: number,
): SqlStatement[] {
  const startedAt = new Date(recording.segment.startedAtMs).toISOString();
  return [
    buildTripInsert(
      {
        ...getRecordingStatistics(recording),
        id: recording.tripId,
        name,
        startedAt,
        endedAt: null,
        utcOffsetMinutes,
        status: recording.status,
        pointCount: 0,
        startAddress: null,
        endAddress: null,
        updatedAt: startedAt,
        deleted: false,
        syncState: 'local',
      },
      'visible',
    ),
    buildSegmentUpsert(recording.tripId, recording.segment),
  ];
}

/** Stores the status, the totals and the latest segment. */
export function buildProgressStatements(recording: Recording): SqlStatement[] {
  return [
    buildTripUpdate(recording.tripId, {
      ...getRecordingStatistics(recording),
      status: recording.status,
      pointCount: recording.filter.pointCount,
      updatedAt: new Date(recording.segment.endedAtMs).toISOString(),
    }),
    buildSegmentUpsert(recording.tripId, recording.segment),
  ];
}

/** Finishes the trip at the end of its latest segment. */
export function buildFinishStatements(recording: Recording): SqlStatement[] {
  const endedAt = new Date(recording.segment.endedAtMs).toISOString();
  return [
    ...buildProgressStatements(recording),
    buildTripUpdate(recording.tripId, {status: 'finished', endedAt}),
  ];
}

/** Rebuilds the unfinished trip from its stored points, as paused. Returns null when there is none. */
export async function loadUnfinishedRecording(
  sql: SqlDriver,
): Promise<Recording | null> {
  const [trip] = await sql.executeQuery<{id: string}>(
    "SELECT id FROM trips WHERE status <> 'finished'",
  );
  if (!trip) {
    return null;
  }
  const earlierSegments = await listSegments(sql, trip.id);
  const segment = earlierSegments.pop();
  if (!segment) {
    throw new Error(`unfinished trip ${trip.id} must have a segment, got 0`);
  }
  const [startPosition] = await sql.executeQuery<Coordinates>(
    'SELECT lat, lon FROM track_points WHERE tripId = ? AND sequence = 0',
    [trip.id],
  );
  let filter = EMPTY_TRACK_FILTER;
  await readPointPages(sql, trip.id, points => {
    filter = points.reduce(appendPoint, filter);
  });
  return {
    tripId: trip.id,
    status: 'paused',
    segment,
    earlierTimeMs: sum(
      earlierSegments,
      ({startedAtMs, endedAtMs}) => endedAtMs - startedAtMs,
    ),
    clockOffsetMs: 0,
    startPosition: startPosition ?? null,
    filter,
  };
}
