import {loadUnfinishedRecording} from '../../database/recordingRepository';
import {toastShown} from '../slices/interfaceSlice';
import {recordingRecovered} from '../slices/recorderSlice';
import type {AppThunk} from '../types';

/** Offers Resume or Finish for a trip that was unfinished when the app last closed. */
export function recoverTrip(): AppThunk {
  return (dispatch, _getState, {enqueueRecorderTask, sql, logError}) =>
    enqueueRecorderTask(async () => {
      try {
        const recording = await loadUnfinishedRecording(sql);
        if (recording) {
          dispatch(recordingRecovered(recording));
        }
      } catch (error) {
        logError('recovering the unfinished trip failed', error);
        dispatch(toastShown('recording.recoveryFailed'));
      }
    });
}
