import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  SyncFailure,
  SyncProgress,
  SyncStopReason,
} from '../../domain/sync/syncStatus';
import {connectionChanged} from './deviceSlice';
import {settingsChanged} from './settingsSlice';

interface FailedRun {
  failure: SyncFailure;
  retryAfterMs: number;
}

interface SyncState {
  /** True from a request until a run starts, so that one run serves all earlier requests. */
  isRunRequested: boolean;
  isRunning: boolean;
  progress: SyncProgress | null;
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
  /** True while iCloud demands a delay. No run starts before the retry. */
  isThrottled: boolean;
  stopReason: SyncStopReason | null;
  isSignedOut: boolean;
  /** Counts account notifications. A run is canceled when it changes. */
  accountRevision: number;
  /** True when iCloud holds records from a newer release. */
  needsAppUpdate: boolean;
}

const initialState: SyncState = {
  isRunRequested: false,
  isRunning: false,
  progress: null,
  failure: null,
  consecutiveFailureCount: 0,
  isThrottled: false,
  stopReason: null,
  isSignedOut: false,
  accountRevision: 0,
  needsAppUpdate: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRunRequested = true;
    },
    syncStarted(state) {
      state.isRunRequested = false;
      state.isRunning = true;
    },
    syncProgressed(state, action: PayloadAction<SyncProgress>) {
      state.progress = action.payload;
    },
    syncSucceeded(state, action: PayloadAction<{needsAppUpdate: boolean}>) {
      state.failure = null;
      state.consecutiveFailureCount = 0;
      state.needsAppUpdate = action.payload.needsAppUpdate;
    },
    syncFailed(state, action: PayloadAction<FailedRun>) {
      const {failure, retryAfterMs} = action.payload;
      state.failure = failure;
      // A quota error can carry a delay too, which must not block the deletions that free space.
      state.isThrottled = retryAfterMs > 0 && failure !== 'storageFull';
      state.consecutiveFailureCount += 1;
    },
    retryDelayElapsed(state) {
      state.isThrottled = false;
    },
    syncStopped(state, action: PayloadAction<SyncStopReason>) {
      state.stopReason = action.payload;
    },
    syncEnded(state) {
      state.isRunning = false;
      state.progress = null;
    },
    accountNotificationReceived(state) {
      state.accountRevision += 1;
    },
    accountStatusRead(state, action: PayloadAction<{isSignedOut: boolean}>) {
      state.isSignedOut = action.payload.isSignedOut;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(connectionChanged, state => {
        state.consecutiveFailureCount = 0;
      })
      .addCase(settingsChanged, (state, action) => {
        if (action.payload.syncEnabled) {
          state.stopReason = null;
          state.failure = null;
          state.consecutiveFailureCount = 0;
        }
      }),
  selectors: {
    selectSync: state => state,
  },
});

export const {
  syncRequested,
  syncStarted,
  syncProgressed,
  syncSucceeded,
  syncFailed,
  retryDelayElapsed,
  syncStopped,
  syncEnded,
  accountNotificationReceived,
  accountStatusRead,
} = syncSlice.actions;
export const {selectSync} = syncSlice.selectors;
