import type {Coordinates} from '../domain/coordinates';
import type {SqlDriver} from '../services/SqlDriver';
import {buildTripUpdate} from './tripRepository';

const IS_NOT_DELETED = "deleted = 0 AND visibility = 'visible'";

interface AddressField {
  tripId: string;
  field: 'startAddress' | 'endAddress';
}

/** Returns a trip's first and last point, if it lacks their address. An unfinished trip has no last point. */
export function listEndpointsWithoutAddress(
  sql: SqlDriver,
  tripId: string,
): Promise<(AddressField & Coordinates)[]> {
  const tripPoints = `trips JOIN track_points ON tripId = trips.id WHERE trips.id = ? AND ${IS_NOT_DELETED}`;
  return sql.executeQuery(
    `SELECT tripId, 'startAddress' AS field, lat, lon FROM ${tripPoints}
      AND sequence = 0 AND startAddress IS NULL
    UNION ALL
    SELECT tripId, 'endAddress', lat, lon FROM ${tripPoints}
      AND sequence = pointCount - 1 AND endAddress IS NULL AND status = 'finished'`,
    [tripId, tripId],
  );
}

/**
 * Leaves a deleted trip as it is. The address syncs, but `updatedAt` does not change, so that a
 * lookup never wins over an edit on another device.
 */
export async function writeTripAddress(
  sql: SqlDriver,
  {tripId, field}: AddressField,
  text: string | null,
): Promise<void> {
  const {query, params} = buildTripUpdate(tripId, {[field]: text});
  await sql.executeBatch([
    {query: `${query} AND ${IS_NOT_DELETED}`, params},
    {
      query: `UPDATE trips SET syncState = 'pending' WHERE id = ? AND syncState = 'synced' AND ${IS_NOT_DELETED}`,
      params: [tripId],
    },
  ]);
}
