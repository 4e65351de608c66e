import {
  buildFinishStatements,
  buildProgressStatements,
} from '../../database/recordingRepository';
import {buildSegmentUpsert} from '../../database/segmentRepository';
import {buildTripRemoval} from '../../database/tripRepository';
import {
  pauseRecording,
  resumeRecording,
} from '../../domain/recording/recording';
import {MIN_TRIP_POINT_COUNT} from '../../domain/trip';
import {
  selectHasLocationPermission,
  selectPermissions,
} from '../slices/deviceSlice';
import {toastShown} from '../slices/interfaceSlice';
import {
  noticeRaised,
  recordingPaused,
  recordingResumed,
  recordingStarted,
  recordingStopped,
  selectRecording,
  type RecorderNotice,
} from '../slices/recorderSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';
import {requestPermission} from './deviceThunks';
import {prepareNewTrip, writeRecorderChange} from './recorderWrites';

function ensureLocationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectPermissions(getState()).location === 'undetermined') {
      await dispatch(requestPermission('locationWhenInUse'));
    }
    return selectHasLocationPermission(getState());
  };
}

function requestRecordingUpgrades(): AppThunk {
  return async (dispatch, getState) => {
    const {location, isLocationPrecise} = selectPermissions(getState());
    if (!isLocationPrecise) {
      await dispatch(requestPermission('preciseLocation'));
    }
    if (location === 'whenInUse') {
      await dispatch(requestPermission('locationAlways'));
    }
  };
}

export function startTrip(): AppThunk {
  return async (dispatch, getState, {enqueueRecorderTask, clock, feedback}) => {
    const hasStarted = await enqueueRecorderTask(async () => {
      if (
        selectRecording(getState()) ||
        !(await dispatch(ensureLocationPermission()))
      ) {
        return false;
      }
      const {recording, statements} = dispatch(
        prepareNewTrip(clock.getTimeMs()),
      );
      if (!(await dispatch(writeRecorderChange('command', statements)))) {
        return false;
      }
      dispatch(recordingStarted(recording));
      feedback.playHaptic('impact');
      return true;
    });
    // Outside the queue, so that fixes are recorded while a prompt is open.
    if (hasStarted) {
      await dispatch(requestRecordingUpgrades());
    }
  };
}

/** `notice` explains a pause that the user did not ask for. */
export function pauseTrip(notice: RecorderNotice | null = null): AppThunk {
  return (dispatch, getState, {enqueueRecorderTask, clock, feedback}) => {
    const timeMs = clock.getTimeMs();
    return enqueueRecorderTask(async () => {
      const running = selectRecording(getState());
      if (running?.status !== 'recording') {
        return;
      }
      const recording = pauseRecording(running, timeMs);
      // The pause applies even when its write fails: Resume and Stop store the segment again.
      await dispatch(
        writeRecorderChange('command', buildProgressStatements(recording)),
      );
      dispatch(recordingPaused({recording, notice}));
      feedback.playHaptic('impact');
    });
  };
}

export function resumeTrip(): AppThunk {
  return (dispatch, getState, {enqueueRecorderTask, clock, feedback}) =>
    enqueueRecorderTask(async () => {
      const paused = selectRecording(getState());
      if (paused?.status !== 'paused') {
        return;
      }
      if (!(await dispatch(ensureLocationPermission()))) {
        dispatch(noticeRaised('permissionRevoked'));
        return;
      }
      const recording = resumeRecording(paused, clock.getTimeMs());
      const statements = [
        buildSegmentUpsert(paused.tripId, paused.segment),
        ...buildProgressStatements(recording),
      ];
      if (await dispatch(writeRecorderChange('command', statements))) {
        dispatch(recordingResumed(recording));
        feedback.playHaptic('impact');
      }
    });
}

/** Resolves with the id of the saved trip, or null when nothing was saved. */
export function stopTrip(): AppThunk<Promise<string | null>> {
  return (dispatch, getState, {enqueueRecorderTask, clock, feedback}) => {
    const timeMs = clock.getTimeMs();
    return enqueueRecorderTask(async () => {
      const recording = selectRecording(getState());
      if (!recording) {
        return null;
      }
      const isTooShort = recording.filter.pointCount < MIN_TRIP_POINT_COUNT;
      const statements = isTooShort
        ? [buildTripRemoval(recording.tripId)]
        : buildFinishStatements(pauseRecording(recording, timeMs));
      if (!(await dispatch(writeRecorderChange('command', statements)))) {
        return null;
      }
      dispatch(recordingStopped());
      feedback.playHaptic(isTooShort ? 'warning' : 'success');
      if (isTooShort) {
        dispatch(toastShown('recording.tooShort'));
        return null;
      }
      dispatch(tripsChanged({needsUpload: true}));
      return recording.tripId;
    });
  };
}
