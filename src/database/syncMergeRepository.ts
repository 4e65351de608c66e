import type {LiveTripPayload, TripPayload} from '../domain/sync/tripRecord';
import type {Trip} from '../domain/trip';
import type {SqlDriver, SqlStatement} from '../services/SqlDriver';
import {buildMergedMark} from './syncRecordRepository';
import {
  buildTombstoneStatements,
  buildTripInsert,
  buildTripUpdate,
  convertRowToTrip,
  TRIP_COLUMNS,
  type TripRow,
} from './tripRepository';

/** Finds a trip or its tombstone. A trip whose deletion can still be undone is not deleted. */
export async function findLocalVersion(
  sql: SqlDriver,
  tripId: string,
): Promise<Trip | null> {
  const [row] = await sql.executeQuery<TripRow>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE id = ? AND visibility <> 'staged'`,
    [tripId],
  );
  return row ? convertRowToTrip(row) : null;
}

/** Extends a statement's final WHERE clause, so that it does nothing once `trip` has been edited. */
function restrictToVersion(
  {query, params = []}: SqlStatement,
  trip: Trip,
): SqlStatement {
  return {
    query: `${query} AND EXISTS (SELECT 1 FROM trips WHERE id = ? AND updatedAt = ?)`,
    params: [...params, trip.id, trip.updatedAt],
  };
}

function buildContentStatements(
  tripId: string,
  remote: TripPayload,
): SqlStatement[] {
  if (remote.deleted) {
    return buildTombstoneStatements(tripId);
  }
  // The other fields of a finished trip never change. An address that `remote` lacks is kept.
  return [
    buildTripUpdate(tripId, {
      name: remote.name,
      startAddress: remote.startAddress ?? undefined,
      endAddress: remote.endAddress ?? undefined,
    }),
  ];
}

/** Does nothing if the user edited the trip after `local` was read. The next run then compares again. */
export function applyRemoteVersion(
  sql: SqlDriver,
  local: Trip,
  remote: TripPayload,
  syncState: Trip['syncState'],
): Promise<void> {
  const statements = [
    ...buildContentStatements(local.id, remote),
    buildMergedMark(local.id),
    // Last, because it changes the value that every statement is restricted to.
    buildTripUpdate(local.id, {updatedAt: remote.updatedAt, syncState}),
  ];
  return sql.executeBatch(
    statements.map(statement => restrictToVersion(statement, local)),
  );
}

/** Marks the local trip, if there is one, for upload over the fetched record. */
export function discardRemoteVersion(
  sql: SqlDriver,
  tripId: string,
): Promise<void> {
  return sql.executeBatch([
    buildMergedMark(tripId),
    buildTripUpdate(tripId, {syncState: 'pending'}),
  ]);
}

/** Inserts a hidden trip. It replaces an earlier attempt, or a tombstone that `remote` wins over. */
export function stageDownload(
  sql: SqlDriver,
  tripId: string,
  remote: LiveTripPayload,
): Promise<void> {
  return sql.executeBatch([
    {
      query: `DELETE FROM trips
        WHERE id = ? AND (visibility = 'staged' OR (deleted = 1 AND updatedAt <= ?))`,
      params: [tripId, remote.updatedAt],
    },
    buildTripInsert(
      {...remote, id: tripId, status: 'finished', syncState: 'synced'},
      'staged',
    ),
  ]);
}

export function publishDownload(sql: SqlDriver, tripId: string): Promise<void> {
  return sql.executeBatch([
    buildTripUpdate(tripId, {visibility: 'visible'}),
    buildMergedMark(tripId),
  ]);
}

export async function discardDownload(
  sql: SqlDriver,
  tripId: string,
): Promise<void> {
  await sql.executeQuery(
    "DELETE FROM trips WHERE id = ? AND visibility = 'staged'",
    [tripId],
  );
}
