import type {SqlDriver} from '../services/SqlDriver';
import {buildEditMark, buildTripUpdate} from './tripRepository';

/** Leaves a tombstone unchanged: the trip may be deleted while the user types. */
export function updateTripName(
  sql: SqlDriver,
  tripId: string,
  name: string,
  timeMs: number,
): Promise<void> {
  const updates = [
    buildTripUpdate(tripId, {name}),
    buildEditMark(tripId, timeMs),
  ];
  return sql.executeBatch(
    updates.map(({query, params}) => ({
      query: `${query} AND deleted = 0`,
      params,
    })),
  );
}
