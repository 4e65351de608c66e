import {combineSlices} from '@reduxjs/toolkit';
import {addressSlice} from './slices/addressSlice';
import {deviceSlice} from './slices/deviceSlice';
import {gpxTransferSlice} from './slices/gpxTransferSlice';
import {interfaceSlice} from './slices/interfaceSlice';
import {readingsSlice} from './slices/readingsSlice';
import {recorderSlice} from './slices/recorderSlice';
import {settingsSlice} from './slices/settingsSlice';
import {speedAlertSlice} from './slices/speedAlertSlice';
import {syncSlice} from './slices/syncSlice';
import {tripDeletionSlice} from './slices/tripDeletionSlice';
import {tripsSlice} from './slices/tripsSlice';

export const rootReducer = combineSlices(
  addressSlice,
  deviceSlice,
  gpxTransferSlice,
  interfaceSlice,
  readingsSlice,
  recorderSlice,
  settingsSlice,
  speedAlertSlice,
  syncSlice,
  tripDeletionSlice,
  tripsSlice,
);
