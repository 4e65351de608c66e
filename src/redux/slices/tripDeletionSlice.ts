import {createSlice} from '@reduxjs/toolkit';

export const tripDeletionSlice = createSlice({
  name: 'tripDeletion',
  initialState: {},
  reducers: {},
});
