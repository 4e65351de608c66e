import {SYNC_FORMAT_VERSION, type TripRecord} from '../domain/sync/tripRecord';
import type {SqlDriver, SqlStatement} from '../services/SqlDriver';
import type {AssetChange, ChangePage} from '../services/SyncStore';
import {buildSyncStateUpdate} from './syncStateRepository';

// The condition lets SQLite use the partial index of the same name.
const UNMERGED_RECORDS = "sync_records WHERE status <> 'merged'";

export interface UnmergedRecord extends TripRecord {
  hasAsset: 0 | 1;
}

export function buildAssetChange({
  tripId,
  hasAsset,
}: AssetChange): SqlStatement {
  return {
    query: hasAsset
      ? 'INSERT OR IGNORE INTO sync_assets (tripId) VALUES (?)'
      : 'DELETE FROM sync_assets WHERE tripId = ?',
    params: [tripId],
  };
}

/** Commits the records with their token, so that an interrupted fetch misses none. */
export function storeChangePage(
  sql: SqlDriver,
  {records, assetChanges, changeToken}: ChangePage,
): Promise<void> {
  return sql.executeBatch([
    ...records.map(({tripId, tag, formatVersion, payload}) => ({
      query: `INSERT OR REPLACE INTO sync_records (tripId, tag, formatVersion, payload, status)
        VALUES (?, ?, ?, ?, 'fetched')`,
      params: [tripId, tag, formatVersion, payload],
    })),
    ...assetChanges.map(buildAssetChange),
    buildSyncStateUpdate({changeToken}),
  ]);
}

export function listFetchedRecords(sql: SqlDriver): Promise<UnmergedRecord[]> {
  return sql.executeQuery<UnmergedRecord>(
    `SELECT tripId, formatVersion, payload, tripId IN sync_assets AS hasAsset
      FROM ${UNMERGED_RECORDS} AND status = 'fetched'`,
  );
}

export function buildMergedMark(tripId: string): SqlStatement {
  return {
    query:
      "UPDATE sync_records SET status = 'merged', payload = NULL WHERE tripId = ?",
    params: [tripId],
  };
}

/** A skipped record is neither applied nor overwritten until it is fetched again. */
export async function markRecordSkipped(
  sql: SqlDriver,
  tripId: string,
): Promise<void> {
  await sql.executeQuery(
    "UPDATE sync_records SET status = 'skipped', payload = NULL WHERE tripId = ?",
    [tripId],
  );
}

export async function hasNewerRecords(sql: SqlDriver): Promise<boolean> {
  const rows = await sql.executeQuery(
    `SELECT 1 FROM ${UNMERGED_RECORDS} AND formatVersion > ? LIMIT 1`,
    [SYNC_FORMAT_VERSION],
  );
  return rows.length > 0;
}
