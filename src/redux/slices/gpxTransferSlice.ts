import {createSlice} from '@reduxjs/toolkit';

export const gpxTransferSlice = createSlice({
  name: 'gpxTransfer',
  initialState: {},
  reducers: {},
});
