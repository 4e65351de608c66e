import type {TrackPoint} from '../domain/trip';
import type {SqlDriver, SqlStatement, SqlValue} from '../services/SqlDriver';

/** Small enough that processing one page does not delay the interface. */
export const POINT_PAGE_SIZE = 500;

const POINT_COLUMNS =
  'tripId, sequence, id, segment, t, lat, lon, hAccM, speedMps, courseDeg, altGpsM, altFusedM, pressureHPa';
const POINT_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';

/** Stores 1 to `POINT_PAGE_SIZE` points. A point replaces an earlier one with the same `sequence`. */
export function buildPointsInsert(points: TrackPoint[]): SqlStatement {
  const params: SqlValue[] = [];
  for (const point of points) {
    params.push(
      point.tripId,
      point.sequence,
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
    );
  }
  const placeholders = points.map(() => POINT_PLACEHOLDERS).join(', ');
  return {
    query: `INSERT OR REPLACE INTO track_points (${POINT_COLUMNS}) VALUES ${placeholders}`,
    params,
  };
}

/** Calls `processPage` with each page of a trip's points, in order. The interface runs between pages. */
export async function readPointPages(
  sql: SqlDriver,
  tripId: string,
  processPage: (points: TrackPoint[]) => void | Promise<void>,
): Promise<void> {
  let nextSequence = 0;
  while (true) {
    const points = await sql.executeQuery<TrackPoint>(
      `SELECT ${POINT_COLUMNS} FROM track_points WHERE tripId = ? AND sequence >= ? ORDER BY sequence LIMIT ?`,
      [tripId, nextSequence, POINT_PAGE_SIZE],
    );
    const lastPoint = points.at(-1);
    if (!lastPoint) {
      return;
    }
    await processPage(points);
    nextSequence = lastPoint.sequence + 1;
  }
}
