import {SyncError} from '../../domain/sync/SyncError';
import type {Clock} from '../../services/Clock';
import {selectSettings} from '../slices/settingsSlice';
import {selectSync, syncProgressed} from '../slices/syncSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';
import type {SyncRun} from './SyncRun';

const REQUEST_TIMEOUT_MS = 60_000;
/** Enough for the largest asset on a slow mobile connection. */
const ASSET_TIMEOUT_MS = 20 * 60_000;

function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new SyncError('offline', `no response in ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(cancelTimer);
  });
}

/** Binds a run to the present account, and gives each of its requests a timeout and cancellation. */
export function createSyncRun(): AppThunk<Promise<SyncRun>> {
  return async (dispatch, getState, {syncStore, sql, clock, logError}) => {
    const {accountRevision} = selectSync(getState());

    function throwIfCanceled(): void {
      if (
        !selectSettings(getState()).syncEnabled ||
        selectSync(getState()).accountRevision !== accountRevision
      ) {
        throw new SyncError('canceled', 'syncEnabled or the account changed');
      }
    }

    async function sendRequest<Result>(
      startRequest: () => Promise<Result>,
      timeoutMs = REQUEST_TIMEOUT_MS,
    ): Promise<Result> {
      throwIfCanceled();
      try {
        return await applyTimeout(startRequest(), timeoutMs, clock);
      } finally {
        // Neither a result nor an error may be used if it could be another account's.
        throwIfCanceled();
      }
    }

    const accountId = await sendRequest(syncStore.getAccountId);

    // The account notification can arrive late, so every write checks first.
    async function verifyAccount(): Promise<void> {
      if ((await sendRequest(syncStore.getAccountId)) !== accountId) {
        throw new SyncError('accountChanged', 'accountId changed in the run');
      }
    }

    return {
      accountId,
      sql,
      logError,
      assetFiles: syncStore.assetFiles,
      zone: {
        async createZone() {
          await verifyAccount();
          await sendRequest(syncStore.createZone);
        },
        async saveRecord(upload) {
          await verifyAccount();
          return sendRequest(
            () => syncStore.saveRecord(upload),
            upload.assetPath ? ASSET_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          );
        },
        fetchChanges: changeToken =>
          sendRequest(() => syncStore.fetchChanges(changeToken)),
        downloadAsset: (tripId, assetPath) =>
          sendRequest(
            () => syncStore.downloadAsset(tripId, assetPath),
            ASSET_TIMEOUT_MS,
          ),
      },
      throwIfCanceled,
      reportProgress: progress => dispatch(syncProgressed(progress)),
      reportTripsChange: () => dispatch(tripsChanged({needsUpload: false})),
    };
  };
}
