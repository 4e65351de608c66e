import type {Segment} from '../domain/trip';
import type {SqlDriver, SqlStatement} from '../services/SqlDriver';

export function buildSegmentUpsert(
  tripId: string,
  segment: Segment,
): SqlStatement {
  return {
    query:
      'INSERT OR REPLACE INTO segments (tripId, segment, startedAtMs, endedAtMs) VALUES (?, ?, ?, ?)',
    params: [tripId, segment.index, segment.startedAtMs, segment.endedAtMs],
  };
}

export function listSegments(
  sql: SqlDriver,
  tripId: string,
): Promise<Segment[]> {
  return sql.executeQuery<Segment>(
    'SELECT segment AS "index", startedAtMs, endedAtMs FROM segments WHERE tripId = ? ORDER BY segment',
    [tripId],
  );
}
