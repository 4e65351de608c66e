import type {SyncStopReason} from '../domain/sync/syncStatus';
import {SYNC_FORMAT_VERSION} from '../domain/sync/tripRecord';
import type {SqlDriver, SqlStatement} from '../services/SqlDriver';

interface StoredSyncState {
  /** The account that the user chose to sync with. Null until the first run. */
  accountId: string | null;
  hasZone: 0 | 1;
  changeToken: string | null;
  /** The version that the app supported when it fetched up to `changeToken`. */
  formatVersion: number;
  stopReason: SyncStopReason | null;
}

export async function readSyncState(sql: SqlDriver): Promise<StoredSyncState> {
  const [state] = await sql.executeQuery<StoredSyncState>(
    'SELECT * FROM sync_state',
  );
  if (!state) {
    throw new Error('sync_state must have 1 row, got 0');
  }
  return state;
}

export function buildSyncStateUpdate(
  changes: Partial<StoredSyncState>,
): SqlStatement {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return {
    query: `UPDATE sync_state SET ${assignments.join(', ')}`,
    params: Object.values(changes),
  };
}

export function updateSyncState(
  sql: SqlDriver,
  changes: Partial<StoredSyncState>,
): Promise<void> {
  return sql.executeBatch([buildSyncStateUpdate(changes)]);
}

/**
 * Discards what is known about the zone's records, and keeps every trip. The next run fetches all
 * records and uploads the trips that iCloud lacks.
 */
export function resetSyncState(
  sql: SqlDriver,
  changes: Partial<StoredSyncState> = {},
): Promise<void> {
  return sql.executeBatch([
    buildSyncStateUpdate({
      ...changes,
      changeToken: null,
      formatVersion: SYNC_FORMAT_VERSION,
    }),
    {query: 'DELETE FROM sync_records'},
    {query: 'DELETE FROM sync_assets'},
    {query: "UPDATE trips SET syncState = 'local'"},
  ]);
}
