import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {createSerialQueue} from './createSerialQueue';
import {addAddressListeners} from './listeners/addressListeners';
import {addDeviceListeners} from './listeners/deviceListeners';
import {addDownsamplingListeners} from './listeners/downsamplingListeners';
import {addGpxListeners} from './listeners/gpxListeners';
import {addLiveActivityListeners} from './listeners/liveActivityListeners';
import {addRecorderListeners} from './listeners/recorderListeners';
import {addSensorListeners} from './listeners/sensorListeners';
import {addSettingsListeners} from './listeners/settingsListeners';
import {addSpeedAlertListeners} from './listeners/speedAlertListeners';
import {addSyncListeners} from './listeners/syncListeners';
import {addTripDeletionListeners} from './listeners/tripDeletionListeners';
import {rootReducer} from './rootReducer';
import type {AppDispatch, RootState, StoreServices} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const extraArgument: StoreServices = {
    ...services,
    enqueueRecorderTask: createSerialQueue(),
    enqueueSyncTask: createSerialQueue(),
  };
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreServices
  >({
    extra: extraArgument,
    onError: error => services.logError('store listener failed', error),
  });

  addAddressListeners(startListening);
  addDeviceListeners(startListening);
  addDownsamplingListeners(startListening);
  addGpxListeners(startListening);
  addLiveActivityListeners(startListening);
  addRecorderListeners(startListening);
  addSensorListeners(startListening);
  addSettingsListeners(startListening);
  addSpeedAlertListeners(startListening);
  addSyncListeners(startListening);
  addTripDeletionListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both development checks traverse the whole state on every fix.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}
