import {
  readSyncState,
  updateSyncState,
} from '../../database/syncStateRepository';
import {selectSettings} from '../slices/settingsSlice';
import {
  accountStatusRead,
  selectSync,
  syncRequested,
} from '../slices/syncSlice';
import {runSync, stopSync} from '../sync/runSync';
import type {AppThunk} from '../types';

export function restoreStopReason(): AppThunk {
  return async (dispatch, _getState, {sql}) => {
    const {stopReason} = await readSyncState(sql);
    if (stopReason) {
      dispatch(stopSync(stopReason));
    }
  };
}

/**
 * Requests a run, which starts after the current one. Resolves when it ends, and never rejects:
 * the outcome is in the store. Does nothing while sync is off.
 */
export function syncNow(): AppThunk {
  return async (dispatch, getState, {enqueueSyncTask, syncStore, logError}) => {
    if (!selectSettings(getState()).syncEnabled || !syncStore.isSupported()) {
      return;
    }
    dispatch(syncRequested());
    await enqueueSyncTask(async () => {
      const {isRunRequested, isThrottled} = selectSync(getState());
      if (
        isRunRequested &&
        selectSettings(getState()).syncEnabled &&
        !isThrottled
      ) {
        await dispatch(runSync());
      }
    }).catch(error => logError('storing the sync state failed', error));
  };
}

export function clearStopReason(): AppThunk {
  return (_dispatch, _getState, {enqueueSyncTask, sql}) =>
    enqueueSyncTask(() => updateSyncState(sql, {stopReason: null}));
}

export function refreshAccountStatus(): AppThunk {
  return async (dispatch, _getState, {syncStore}) => {
    if (syncStore.isSupported()) {
      dispatch(accountStatusRead({isSignedOut: await syncStore.isSignedOut()}));
    }
  };
}
