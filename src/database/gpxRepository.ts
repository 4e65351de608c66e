import type {Trip} from '../domain/trip';
import type {SqlDriver} from '../services/SqlDriver';
import {convertRowToTrip, TRIP_COLUMNS, type TripRow} from './tripRepository';

/** Returns every visible trip, oldest first. */
export async function listAllTrips(sql: SqlDriver): Promise<Trip[]> {
  const rows = await sql.executeQuery<TripRow>(
    `SELECT ${TRIP_COLUMNS} FROM visible_trips ORDER BY startedAt, name`,
  );
  return rows.map(convertRowToTrip);
}

async function hasDifferentPoint(
  sql: SqlDriver,
  firstTripId: string,
  secondTripId: string,
): Promise<boolean> {
  // Longitudes 180 and -180 are the same meridian.
  const rows = await sql.executeQuery(
    `SELECT sequence FROM track_points AS firstPoint
      JOIN track_points AS secondPoint USING (sequence)
      WHERE firstPoint.tripId = ? AND secondPoint.tripId = ? AND (
        firstPoint.t IS NOT secondPoint.t
        OR abs(firstPoint.lat - secondPoint.lat) > 1e-9
        OR abs(firstPoint.lon - secondPoint.lon) BETWEEN 1e-9 AND 360 - 1e-9
      )
      LIMIT 1`,
    [firstTripId, secondTripId],
  );
  return rows.length > 0;
}

/**
 * Returns the id of a visible trip with the same times and positions as a staged one. Points are
 * the only identity that survives a rename, sync and export alike.
 */
export async function findDuplicateTripId(
  sql: SqlDriver,
  {id, pointCount, distanceM}: Pick<Trip, 'id' | 'pointCount' | 'distanceM'>,
): Promise<string | null> {
  const candidates = await sql.executeQuery<{id: string}>(
    'SELECT id FROM visible_trips WHERE pointCount = ? AND distanceM BETWEEN ? AND ?',
    [pointCount, distanceM - 1, distanceM + 1],
  );
  for (const candidate of candidates) {
    if (!(await hasDifferentPoint(sql, id, candidate.id))) {
      return candidate.id;
    }
  }
  return null;
}
