import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface TripDeletionState {
  /** Hidden trips that Undo restores. Deletes in a row share one Undo. */
  undoableTripIds: string[];
  /** Hidden trips whose Undo could not be written. They wait for a retry, without a timeout. */
  unrestoredTripIds: string[];
}

const initialState: TripDeletionState = {
  undoableTripIds: [],
  unrestoredTripIds: [],
};

export const tripDeletionSlice = createSlice({
  name: 'tripDeletion',
  initialState,
  reducers: {
    tripHidden(state, action: PayloadAction<string>) {
      state.undoableTripIds.push(action.payload);
    },
    undoExpired(state) {
      state.undoableTripIds = [];
    },
    restoreStarted(state, action: PayloadAction<string[]>) {
      const isUnaffected = (tripId: string): boolean =>
        !action.payload.includes(tripId);
      state.undoableTripIds = state.undoableTripIds.filter(isUnaffected);
      state.unrestoredTripIds = state.unrestoredTripIds.filter(isUnaffected);
    },
    restoreFailed(state, action: PayloadAction<string[]>) {
      state.unrestoredTripIds.push(...action.payload);
    },
  },
  selectors: {
    selectUndoableTripIds: state => state.undoableTripIds,
    selectUnrestoredTripIds: state => state.unrestoredTripIds,
  },
});

export const {tripHidden, undoExpired, restoreStarted, restoreFailed} =
  tripDeletionSlice.actions;
export const {selectUndoableTripIds, selectUnrestoredTripIds} =
  tripDeletionSlice.selectors;
