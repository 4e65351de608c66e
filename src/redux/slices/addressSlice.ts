import {createSlice} from '@reduxjs/toolkit';

export const addressSlice = createSlice({
  name: 'address',
  initialState: {},
  reducers: {},
});
