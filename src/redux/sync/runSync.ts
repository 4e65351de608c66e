import {hasNewerRecords} from '../../database/syncRecordRepository';
import {resetSyncState} from '../../database/syncStateRepository';
import {getSyncErrorCode, SyncError} from '../../domain/sync/SyncError';
import {
  getSyncFailure,
  type SyncStopReason,
} from '../../domain/sync/syncStatus';
import {selectIsOnline} from '../slices/deviceSlice';
import {settingsChanged} from '../slices/settingsSlice';
import {
  syncEnded,
  syncFailed,
  syncStarted,
  syncStopped,
  syncSucceeded,
} from '../slices/syncSlice';
import type {AppThunk} from '../types';
import {createSyncRun} from './createSyncRun';
import {syncTrips} from './syncTrips';

/** Turns sync off. Settings explains `stopReason` until the user turns it on again. */
export function stopSync(stopReason: SyncStopReason): AppThunk<void> {
  return dispatch => {
    dispatch(settingsChanged({syncEnabled: false, lastSyncAt: null}));
    dispatch(syncStopped(stopReason));
  };
}

function handleRunError(error: unknown): AppThunk {
  return async (dispatch, _getState, {sql, logError}) => {
    const code = getSyncErrorCode(error);
    if (code === 'canceled') {
      return;
    }
    if (code === 'accountChanged' || code === 'dataDeleted') {
      dispatch(stopSync(code));
      await resetSyncState(sql, {
        accountId: null,
        hasZone: 0,
        stopReason: code,
      });
      return;
    }
    if (code === null) {
      logError('sync failed', error);
    }
    const retryAfterMs = error instanceof SyncError ? error.retryAfterMs : 0;
    dispatch(syncFailed({failure: getSyncFailure(error), retryAfterMs}));
  };
}

/** Performs one run and puts its outcome in the store. */
export function runSync(): AppThunk {
  return async (dispatch, getState, {sql, clock}) => {
    dispatch(syncStarted());
    try {
      if (!selectIsOnline(getState())) {
        throw new SyncError('offline', 'the device has no connection');
      }
      await syncTrips(await dispatch(createSyncRun()));
      dispatch(syncSucceeded({needsAppUpdate: await hasNewerRecords(sql)}));
      const lastSyncAt = new Date(clock.getTimeMs()).toISOString();
      dispatch(settingsChanged({lastSyncAt}));
    } catch (error) {
      await dispatch(handleRunError(error));
    } finally {
      dispatch(syncEnded());
    }
  };
}
