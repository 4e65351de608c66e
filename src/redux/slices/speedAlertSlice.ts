import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const speedAlertSlice = createSlice({
  name: 'speedAlert',
  initialState: {isOverLimit: false},
  reducers: {
    speedLimitCrossed: (
      _state,
      action: PayloadAction<{isOverLimit: boolean}>,
    ) => action.payload,
  },
  selectors: {
    selectIsOverSpeedLimit: state => state.isOverLimit,
  },
});

export const {speedLimitCrossed} = speedAlertSlice.actions;
export const {selectIsOverSpeedLimit} = speedAlertSlice.selectors;
