import {buildPointsInsert} from '../../database/pointRepository';
import {
  buildFinishStatements,
  buildProgressStatements,
} from '../../database/recordingRepository';
import {createMeasurement} from '../../domain/recording/createMeasurement';
import {normalizeFix, type RawFix} from '../../domain/recording/fix';
import {
  addMeasurement,
  updateClockOffset,
  type Recording,
  type TimedMeasurement,
} from '../../domain/recording/recording';
import {MAX_TRIP_POINT_COUNT} from '../../domain/trip';
import {toastShown} from '../slices/interfaceSlice';
import {fixReceived, selectAltitudeFusion} from '../slices/readingsSlice';
import {
  measurementRejected,
  pointRecorded,
  recordingStarted,
  selectRecording,
} from '../slices/recorderSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';
import {prepareNewTrip, writeRecorderChange} from './recorderWrites';

/** Finishes `fullRecording` and starts a new trip with `measurement` as its first point. */
function rollOverTrip(
  fullRecording: Recording,
  measurement: TimedMeasurement,
): AppThunk {
  return async dispatch => {
    const newTrip = dispatch(prepareNewTrip(measurement.t));
    const statements = [
      ...buildFinishStatements(fullRecording),
      ...newTrip.statements,
    ];
    if (await dispatch(writeRecorderChange('fix', statements))) {
      dispatch(recordingStarted(newTrip.recording));
      dispatch(tripsChanged({needsUpload: true}));
      dispatch(toastShown('recording.rolledOver'));
      await dispatch(recordMeasurement(measurement, measurement.t));
    }
  };
}

function recordMeasurement(
  measurement: TimedMeasurement,
  receivedAtMs: number,
): AppThunk {
  return async (dispatch, getState, {createId}) => {
    const previous = selectRecording(getState());
    if (previous?.status !== 'recording') {
      return;
    }
    const {recording, point: indexedPoint} = addMeasurement(
      updateClockOffset(previous, measurement.t, receivedAtMs),
      measurement,
    );
    if (!indexedPoint) {
      dispatch(measurementRejected(recording));
      return;
    }
    if (recording.filter.pointCount > MAX_TRIP_POINT_COUNT) {
      await dispatch(rollOverTrip(previous, measurement));
      return;
    }
    const point = {...indexedPoint, id: createId(), tripId: recording.tripId};
    const statements = [
      buildPointsInsert([point]),
      ...buildProgressStatements(recording),
    ];
    if (await dispatch(writeRecorderChange('fix', statements))) {
      dispatch(pointRecorded({recording, point}));
    }
  };
}

/** Updates the live readings at once, and the recording once the point is on disk. */
export function receiveFix(rawFix: RawFix): AppThunk {
  return async (dispatch, getState, {enqueueRecorderTask, clock}) => {
    const fix = normalizeFix(rawFix);
    if (!fix) {
      return;
    }
    const receivedAtMs = clock.getTimeMs();
    dispatch(fixReceived({fix, receivedAtMs}));
    const measurement = createMeasurement(
      fix,
      selectAltitudeFusion(getState()),
    );
    await enqueueRecorderTask(() =>
      dispatch(recordMeasurement(measurement, receivedAtMs)),
    );
  };
}
