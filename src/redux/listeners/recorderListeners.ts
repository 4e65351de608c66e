import {isAnyOf} from '@reduxjs/toolkit';
import {
  appStateChanged,
  permissionsChecked,
  selectHasLocationPermission,
  selectIsInForeground,
  selectPermissions,
} from '../slices/deviceSlice';
import {
  recordingResumed,
  recordingStarted,
  selectRecordingStatus,
} from '../slices/recorderSlice';
import {pauseTrip} from '../thunks/recorderCommands';
import type {StartListening} from '../types';

/** Pauses a recording that its location permission no longer covers. */
export function addRecorderListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      appStateChanged,
      permissionsChecked,
      recordingStarted,
      recordingResumed,
    ),
    async effect(_action, {dispatch, getState}) {
      const state = getState();
      if (selectRecordingStatus(state) !== 'recording') {
        return;
      }
      if (!selectHasLocationPermission(state)) {
        await dispatch(pauseTrip('permissionRevoked'));
      } else if (
        !selectIsInForeground(state) &&
        selectPermissions(state).location !== 'always'
      ) {
        await dispatch(pauseTrip('pausedInBackground'));
      }
    },
  });
}
