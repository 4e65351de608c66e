import {descending} from 'd3-array';
import {
  applyRemoteVersion,
  discardRemoteVersion,
  findLocalVersion,
} from '../../database/syncMergeRepository';
import {
  listFetchedRecords,
  markRecordSkipped,
  type UnmergedRecord,
} from '../../database/syncRecordRepository';
import {compareVersions} from '../../domain/sync/compareVersions';
import {decodeTripRecord} from '../../domain/sync/tripRecord';
import type {PendingDownload} from './downloadTrip';
import type {SyncRun} from './SyncRun';

async function mergeRecord(
  {sql, reportTripsChange}: SyncRun,
  record: UnmergedRecord,
): Promise<PendingDownload | null> {
  const {tripId} = record;
  const remote = decodeTripRecord(record);
  if (!remote) {
    await markRecordSkipped(sql, tripId);
    return null;
  }

  const local = await findLocalVersion(sql, tripId);
  const order = local ? compareVersions(remote, local) : 1;
  const hasLocalPoints = local !== null && !local.deleted;
  if (order > 0 && !remote.deleted && !hasLocalPoints) {
    return {tripId, remote};
  }
  if (order < 0 || !local) {
    await discardRemoteVersion(sql, tripId);
    return null;
  }
  // A tag from a lost zone can match a record of its replacement. Saving with it can leave a trip
  // without points, or a tombstone with them. Uploading the trip again repairs both.
  const isAssetCorrect = Boolean(record.hasAsset) === !remote.deleted;
  const syncState = isAssetCorrect ? 'synced' : 'pending';
  await applyRemoteVersion(sql, local, remote, syncState);
  if (order > 0) {
    reportTripsChange();
  }
  return null;
}

/** Applies the conflict rule to each fetched record. Returns the trips that need their points, newest first. */
export async function mergeRecords(run: SyncRun): Promise<PendingDownload[]> {
  const downloads: PendingDownload[] = [];
  for (const record of await listFetchedRecords(run.sql)) {
    run.throwIfCanceled();
    const download = await mergeRecord(run, record);
    if (download) {
      downloads.push(download);
    }
  }
  return downloads.sort((first, second) =>
    descending(first.remote.startedAt, second.remote.startedAt),
  );
}
