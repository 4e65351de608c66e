import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface TripsChange {
  /** True for a save, import, rename or final delete on this device. */
  needsUpload: boolean;
}

/** Finished trips live in SQLite. Screens query it again whenever `revision` changes. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {revision: 0},
  reducers: {
    tripsChanged(state, _action: PayloadAction<TripsChange>) {
      state.revision += 1;
    },
  },
  selectors: {
    selectTripsRevision: state => state.revision,
  },
});

export const {tripsChanged} = tripsSlice.actions;
export const {selectTripsRevision} = tripsSlice.selectors;
