import {isAnyOf} from '@reduxjs/toolkit';
import {getRetryDelayMs} from '../../domain/sync/syncStatus';
import type {CancelTimer} from '../../services/Clock';
import {selectVisibleScreen} from '../selectors/selectVisibleScreen';
import {
  appStateChanged,
  selectIsInForeground,
  selectIsOnline,
} from '../slices/deviceSlice';
import {launchCompleted, screenFocused} from '../slices/interfaceSlice';
import {settingsChanged} from '../slices/settingsSlice';
import {
  accountNotificationReceived,
  retryDelayElapsed,
  selectSync,
  syncFailed,
  syncStarted,
} from '../slices/syncSlice';
import {tripsChanged} from '../slices/tripsSlice';
import {
  clearStopReason,
  refreshAccountStatus,
  restoreStopReason,
  syncNow,
} from '../thunks/syncThunks';
import type {StartListening} from '../types';

function addTriggerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchCompleted,
    async effect(_action, {dispatch, extra: {syncStore}}) {
      syncStore.watchAccount(() => dispatch(accountNotificationReceived()));
      await Promise.all([dispatch(restoreStopReason()), dispatch(syncNow())]);
    },
  });

  startListening({
    actionCreator: settingsChanged,
    async effect(action, {dispatch}) {
      if (action.payload.syncEnabled) {
        await Promise.all([dispatch(clearStopReason()), dispatch(syncNow())]);
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      (tripsChanged.match(action) && action.payload.needsUpload) ||
      accountNotificationReceived.match(action) ||
      (selectIsInForeground(state) && !selectIsInForeground(previousState)) ||
      // A run without a connection sends nothing, and reports that it is offline.
      selectIsOnline(state) !== selectIsOnline(previousState),
    effect: (_action, {dispatch}) => dispatch(syncNow()),
  });
}

function addRetryListener(startListening: StartListening): void {
  let cancelRetry: CancelTimer | undefined;
  startListening({actionCreator: syncStarted, effect: () => cancelRetry?.()});
  startListening({
    actionCreator: syncFailed,
    effect({payload}, {dispatch, getState, extra: {clock}}) {
      const {consecutiveFailureCount} = selectSync(getState());
      const delayMs = Math.max(
        getRetryDelayMs(payload.failure, consecutiveFailureCount),
        payload.retryAfterMs,
      );
      cancelRetry = clock.setTimer(() => {
        dispatch(retryDelayElapsed());
        dispatch(syncNow());
      }, delayMs);
    },
  });
}

export function addSyncListeners(startListening: StartListening): void {
  addTriggerListeners(startListening);
  addRetryListener(startListening);

  // Settings explains a missing account even while sync is off.
  startListening({
    matcher: isAnyOf(
      screenFocused,
      appStateChanged,
      accountNotificationReceived,
    ),
    async effect(_action, {dispatch, getState}) {
      if (selectVisibleScreen(getState()) === 'Settings') {
        await dispatch(refreshAccountStatus());
      }
    },
  });
}
