import {normalizeSearchText} from '../domain/normalizeSearchText';
import {TOMBSTONE_FIELDS, type Trip} from '../domain/trip';
import type {SqlDriver, SqlStatement, SqlValue} from '../services/SqlDriver';

type Visibility = 'visible' | 'staged' | 'pendingDelete';
type TripChanges = Partial<Trip> & {visibility?: Visibility};

export type TripRow = Omit<Trip, 'deleted'> & {deleted: number};

const TRIP_FIELDS = [
  'id',
  'name',
  'startedAt',
  'endedAt',
  'utcOffsetMinutes',
  'status',
  'pointCount',
  'distanceM',
  'movingTimeS',
  'totalTimeS',
  'avgSpeedMps',
  'maxSpeedMps',
  'elevGainM',
  'minAltM',
  'maxAltM',
  'startAddress',
  'endAddress',
  'updatedAt',
  'deleted',
  'syncState',
] as const satisfies (keyof Trip)[];

const SEARCH_COLUMNS: Partial<Record<keyof TripChanges, string>> = {
  name: 'searchName',
  startAddress: 'searchStartAddress',
  endAddress: 'searchEndAddress',
};

/** The select list of a `TripRow`. */
export const TRIP_COLUMNS = TRIP_FIELDS.join(', ');

export function convertRowToTrip(row: TripRow): Trip {
  return {...row, deleted: row.deleted === 1};
}

function getColumnValues(changes: TripChanges): Record<string, SqlValue> {
  const values: Record<string, SqlValue> = {};
  for (const field of [...TRIP_FIELDS, 'visibility'] as const) {
    const value = changes[field];
    if (value === undefined) {
      continue;
    }
    values[field] = typeof value === 'boolean' ? Number(value) : value;
    const searchColumn = SEARCH_COLUMNS[field];
    if (searchColumn) {
      values[searchColumn] = normalizeSearchText(String(value ?? ''));
    }
  }
  return values;
}

export function buildTripInsert(
  trip: Trip,
  visibility: Visibility,
): SqlStatement {
  const values = getColumnValues({...trip, visibility});
  const columns = Object.keys(values);
  return {
    query: `INSERT INTO trips (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    params: Object.values(values),
  };
}

export function buildTripUpdate(
  tripId: string,
  changes: TripChanges,
): SqlStatement {
  const values = getColumnValues(changes);
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  return {
    query: `UPDATE trips SET ${assignments.join(', ')} WHERE id = ?`,
    params: [...Object.values(values), tripId],
  };
}

/**
 * Marks a user's edit for sync. `updatedAt` always advances, so that the edit wins over the
 * version that it replaces even when the device clock is behind.
 */
export function buildEditMark(tripId: string, timeMs: number): SqlStatement {
  return {
    query: `UPDATE trips SET
      updatedAt = max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds')),
      syncState = iif(syncState = 'local', 'local', 'pending')
      WHERE id = ?`,
    params: [new Date(timeMs).toISOString(), tripId],
  };
}

/** Reduces a trip to a tombstone. Leaves `updatedAt` as it is. */
export function buildTombstoneStatements(tripId: string): SqlStatement[] {
  return [
    buildTripUpdate(tripId, {...TOMBSTONE_FIELDS, visibility: 'visible'}),
    {
      query: 'UPDATE trips SET thumbnailPath = NULL WHERE id = ?',
      params: [tripId],
    },
    {query: 'DELETE FROM track_points WHERE tripId = ?', params: [tripId]},
    {query: 'DELETE FROM segments WHERE tripId = ?', params: [tripId]},
    {
      query: 'DELETE FROM downsampled_tracks WHERE tripId = ?',
      params: [tripId],
    },
  ];
}

/** Removes a trip and all its rows without a tombstone. Only for a trip that was never listed. */
export function buildTripRemoval(tripId: string): SqlStatement {
  return {query: 'DELETE FROM trips WHERE id = ?', params: [tripId]};
}

/** Removes what an interrupted import or download left behind. */
export async function removeStagedTrips(sql: SqlDriver): Promise<void> {
  // The first condition lets SQLite use the partial index `hidden_trips`.
  await sql.executeQuery(
    "DELETE FROM trips WHERE visibility <> 'visible' AND visibility = 'staged'",
  );
}

export async function findVisibleTrip(
  sql: SqlDriver,
  tripId: string,
): Promise<Trip | null> {
  const [row] = await sql.executeQuery<TripRow>(
    `SELECT ${TRIP_COLUMNS} FROM visible_trips WHERE id = ?`,
    [tripId],
  );
  return row ? convertRowToTrip(row) : null;
}
