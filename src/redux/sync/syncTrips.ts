import {storeChangePage} from '../../database/syncRecordRepository';
import {
  readSyncState,
  resetSyncState,
  updateSyncState,
} from '../../database/syncStateRepository';
import {
  listPendingUploads,
  skipUnpublishedTombstones,
} from '../../database/syncUploadRepository';
import {getSyncErrorCode, SyncError} from '../../domain/sync/SyncError';
import {SYNC_FORMAT_VERSION} from '../../domain/sync/tripRecord';
import {downloadTrip} from './downloadTrip';
import {mergeRecords} from './mergeRecords';
import {runTransfers} from './runTransfers';
import type {SyncRun} from './SyncRun';
import {uploadTrip} from './uploadTrip';

const MAX_RECOVERY_COUNT = 3;

async function prepareZone({sql, zone, accountId}: SyncRun): Promise<void> {
  const state = await readSyncState(sql);
  if (state.stopReason) {
    // Writing `syncEnabled` can fail after the reason was stored.
    throw new SyncError(state.stopReason, 'stopReason has not been cleared');
  }
  if (state.accountId === null) {
    await updateSyncState(sql, {accountId});
  } else if (state.accountId !== accountId) {
    throw new SyncError('accountChanged', 'accountId is not the stored one');
  }
  if (state.formatVersion !== SYNC_FORMAT_VERSION) {
    // Records that an earlier release skipped may be readable now.
    await resetSyncState(sql);
  }
  if (!state.hasZone) {
    await zone.createZone();
    await updateSyncState(sql, {hasZone: 1});
  }
}

async function fetchRecords({sql, zone}: SyncRun): Promise<void> {
  let {changeToken} = await readSyncState(sql);
  while (true) {
    const page = await zone.fetchChanges(changeToken);
    await storeChangePage(sql, page);
    if (!page.hasMore) {
      return;
    }
    changeToken = page.changeToken;
  }
}

/** Every step commits its progress and is safe to repeat after a failure or a kill. */
async function runSteps(run: SyncRun): Promise<void> {
  await prepareZone(run);
  await fetchRecords(run);

  const downloads = await mergeRecords(run);
  const errors = await runTransfers(run, 'download', downloads, downloadTrip);

  await skipUnpublishedTombstones(run.sql);
  const uploads = await listPendingUploads(run.sql);
  errors.push(...(await runTransfers(run, 'upload', uploads, uploadTrip)));

  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Prepares for repeating the steps, or throws `error` if that cannot help. */
async function recoverFromError({sql}: SyncRun, error: unknown): Promise<void> {
  switch (getSyncErrorCode(error)) {
    case 'conflict':
      // The next fetch returns the other version, and the merge chooses between the two.
      return;
    case 'tokenExpired':
    case 'recordMissing':
      // Another device may have recreated the zone, so no trip can be assumed to be in iCloud.
      return resetSyncState(sql);
    case 'zoneMissing':
      return resetSyncState(sql, {hasZone: 0});
    default:
      throw error;
  }
}

/** Gives the device and iCloud the same trips. */
export async function syncTrips(run: SyncRun): Promise<void> {
  for (let count = 0; count < MAX_RECOVERY_COUNT; count += 1) {
    try {
      return await runSteps(run);
    } catch (error) {
      await recoverFromError(run, error);
    }
  }
  await runSteps(run);
}
