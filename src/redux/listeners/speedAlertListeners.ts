import {isAnyOf} from '@reduxjs/toolkit';
import {isOverSpeedLimit} from '../../domain/speedLimit';
import {
  fixExpired,
  fixReceived,
  selectGpsStatus,
  selectLiveSpeedMps,
} from '../slices/readingsSlice';
import {selectSettings, settingsChanged} from '../slices/settingsSlice';
import {
  selectIsOverSpeedLimit,
  speedLimitCrossed,
} from '../slices/speedAlertSlice';
import type {RootState, StartListening} from '../types';

function selectShouldAlert(state: RootState): boolean {
  const {speedLimitMps: limitMps, speedUnit} = selectSettings(state);
  if (limitMps === null || selectGpsStatus(state) === 'noFix') {
    return false;
  }
  const wasOverLimit = selectIsOverSpeedLimit(state);
  const speedMps = selectLiveSpeedMps(state);
  // A Poor fix keeps the state, so that an unsteady signal does not repeat the alert.
  return speedMps === null
    ? wasOverLimit
    : isOverSpeedLimit({speedMps, limitMps, speedUnit, wasOverLimit});
}

export function addSpeedAlertListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(fixReceived, fixExpired, settingsChanged),
    effect(_action, {dispatch, getState, extra: {feedback}}) {
      const state = getState();
      const isOverLimit = selectShouldAlert(state);
      if (isOverLimit === selectIsOverSpeedLimit(state)) {
        return;
      }
      dispatch(speedLimitCrossed({isOverLimit}));
      if (!isOverLimit) {
        return;
      }
      feedback.playHaptic('warning');
      if (selectSettings(state).isSpeedAlertAudible) {
        feedback.playAlertSound();
      }
    },
  });
}
