import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  getRecordingStatistics,
  type Recording,
} from '../../domain/recording/recording';
import type {TrackPoint} from '../../domain/trip';

/** An event that the user did not cause and must be told about. */
export type RecorderNotice =
  'interrupted' | 'pausedInBackground' | 'permissionRevoked' | 'writeFailed';

interface RecorderState {
  recording: Recording | null;
  notice: RecorderNotice | null;
  /** True from a failed write of a point until the next successful one, or a pause. */
  isWriteFailing: boolean;
}

const initialState: RecorderState = {
  recording: null,
  notice: null,
  isWriteFailing: false,
};

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    /** Also dispatched when a full trip rolls over into a new one. */
    recordingStarted: (_state, action: PayloadAction<Recording>) => ({
      ...initialState,
      recording: action.payload,
    }),
    recordingResumed: (_state, action: PayloadAction<Recording>) => ({
      ...initialState,
      recording: action.payload,
    }),
    recordingStopped: () => initialState,
    recordingPaused(
      state,
      action: PayloadAction<{
        recording: Recording;
        notice: RecorderNotice | null;
      }>,
    ) {
      state.recording = action.payload.recording;
      state.notice = action.payload.notice ?? state.notice;
      state.isWriteFailing = false;
    },
    recordingRecovered(state, action: PayloadAction<Recording>) {
      state.recording = action.payload;
      state.notice = 'interrupted';
    },
    pointRecorded(
      state,
      action: PayloadAction<{recording: Recording; point: TrackPoint}>,
    ) {
      state.recording = action.payload.recording;
      // The notice of a failed Stop stays until the user dismisses it.
      if (state.isWriteFailing) {
        state.notice = null;
      }
      state.isWriteFailing = false;
    },
    measurementRejected(state, action: PayloadAction<Recording>) {
      state.recording = action.payload;
    },
    /** Every fix retries the write, so only the first failure in a row raises the notice. */
    pointWriteFailed(state) {
      if (!state.isWriteFailing) {
        state.notice = 'writeFailed';
      }
      state.isWriteFailing = true;
    },
    noticeRaised(state, action: PayloadAction<RecorderNotice>) {
      state.notice = action.payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  selectors: {
    selectRecording: state => state.recording,
    selectRecordingStatus: state => state.recording?.status ?? 'idle',
    selectRecorderNotice: state => state.notice,
    selectIsWriteFailing: state => state.isWriteFailing,
  },
});

export const {
  recordingStarted,
  recordingResumed,
  recordingStopped,
  recordingPaused,
  recordingRecovered,
  pointRecorded,
  measurementRejected,
  pointWriteFailed,
  noticeRaised,
  noticeDismissed,
} = recorderSlice.actions;
export const {
  selectRecording,
  selectRecordingStatus,
  selectRecorderNotice,
  selectIsWriteFailing,
} = recorderSlice.selectors;

export const selectRecordingStatistics = createSelector(
  selectRecording,
  recording => (recording ? getRecordingStatistics(recording) : null),
);
