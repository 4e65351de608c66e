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

/**
 * Returns the id of a visible trip with the same times and positions as a staged one. Points are
 * the only identity that survives a rename, sync and export alike.
 */
export async function findDuplicateTripId(
  sql: SqlDriver,
  stagedTripId: string,
): Promise<string | null> {
  // Longitudes 180 and -180 are the same meridian.
  const [row] = await sql.executeQuery<{id: string}>(
    `SELECT existing.id FROM trips AS staged
      JOIN visible_trips AS existing ON existing.pointCount = staged.pointCount
        AND existing.distanceM BETWEEN staged.distanceM - 1 AND staged.distanceM + 1
      WHERE staged.id = ? AND staged.pointCount = (
        SELECT count(*) FROM track_points AS stagedPoint
          JOIN track_points AS existingPoint USING (sequence)
          WHERE stagedPoint.tripId = staged.id AND existingPoint.tripId = existing.id
            AND stagedPoint.t IS existingPoint.t
            AND round(stagedPoint.lat - existingPoint.lat, 9) = 0
            AND round(stagedPoint.lon - existingPoint.lon, 9) IN (0, -360, 360)
      )
      LIMIT 1`,
    [stagedTripId],
  );
  return row?.id ?? null;
}
