import {SYNC_FORMAT_VERSION} from '../domain/sync/tripRecord';
import type {Trip} from '../domain/trip';
import type {SqlDriver} from '../services/SqlDriver';
import {buildAssetChange} from './syncRecordRepository';

export interface PendingUpload {
  tripId: string;
  /** Null when iCloud has no record of the trip. */
  tag: string | null;
  hasAsset: 0 | 1;
}

/** A tombstone of a trip that iCloud never had stays on the device. It is uploaded if that trip arrives later. */
export async function skipUnpublishedTombstones(sql: SqlDriver): Promise<void> {
  await sql.executeQuery(
    `UPDATE trips SET syncState = 'synced' WHERE syncState <> 'synced' AND deleted = 1
      AND NOT EXISTS (SELECT 1 FROM sync_records WHERE tripId = trips.id)`,
  );
}

/** The smallest upload comes first, so that deletions can free a full iCloud account. */
export function listPendingUploads(sql: SqlDriver): Promise<PendingUpload[]> {
  return sql.executeQuery<PendingUpload>(
    `SELECT id AS tripId, tag, id IN sync_assets AS hasAsset
      FROM trips LEFT JOIN sync_records ON sync_records.tripId = id
      WHERE syncState <> 'synced' AND trips.status = 'finished' AND visibility <> 'staged'
        AND (sync_records.status IS NULL OR sync_records.status = 'merged')
      ORDER BY iif(hasAsset, 0, pointCount), deleted DESC`,
  );
}

/** The trip stays pending if it was edited, or gained an address, after `uploadedTrip` was read. */
export function markTripUploaded(
  sql: SqlDriver,
  uploadedTrip: Trip,
  tag: string,
): Promise<void> {
  const {id, deleted, updatedAt, startAddress, endAddress} = uploadedTrip;
  return sql.executeBatch([
    {
      query: `INSERT OR REPLACE INTO sync_records (tripId, tag, formatVersion, status)
        VALUES (?, ?, ?, 'merged')`,
      params: [id, tag, SYNC_FORMAT_VERSION],
    },
    buildAssetChange({tripId: id, hasAsset: !deleted}),
    {
      query: `UPDATE trips
        SET syncState = iif((updatedAt, startAddress, endAddress) IS (?, ?, ?), 'synced', 'pending')
        WHERE id = ?`,
      params: [updatedAt, startAddress, endAddress, id],
    },
  ]);
}
