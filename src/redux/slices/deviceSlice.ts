import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceLocale} from '../../domain/language';
import {
  hasLocationPermission,
  type PermissionState,
} from '../../domain/permissionState';
import type {SensorAvailability} from '../../domain/sensorSamples';
import type {AppState} from '../../services/AppLifecycle';

/** What the hardware and the system settings decide. It is read again on each return to the app. */
interface DeviceConfiguration {
  locale: DeviceLocale;
  sensors: SensorAvailability;
  isLiveActivityAllowed: boolean;
}

interface DeviceState extends DeviceConfiguration {
  appState: AppState;
  isOnline: boolean;
  permissions: PermissionState;
}

const initialState: DeviceState = {
  appState: 'active',
  isOnline: false,
  permissions: {
    location: 'undetermined',
    isLocationPrecise: true,
    motion: 'undetermined',
  },
  locale: {languageTags: [], regionCode: '', uses24HourClock: true},
  sensors: {
    hasMagnetometer: false,
    hasBarometer: false,
    hasMotionSensor: false,
  },
  isLiveActivityAllowed: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStateChanged(state, action: PayloadAction<AppState>) {
      state.appState = action.payload;
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    permissionsChecked(state, action: PayloadAction<PermissionState>) {
      state.permissions = action.payload;
    },
    deviceConfigurationRead: (
      state,
      action: PayloadAction<DeviceConfiguration>,
    ) => ({...state, ...action.payload}),
  },
  selectors: {
    selectIsInForeground: state => state.appState !== 'background',
    selectIsOnline: state => state.isOnline,
    selectPermissions: state => state.permissions,
    selectHasLocationPermission: state =>
      hasLocationPermission(state.permissions),
    selectDeviceLocale: state => state.locale,
    selectSensorAvailability: state => state.sensors,
    selectIsLiveActivityAllowed: state => state.isLiveActivityAllowed,
  },
});

export const {
  appStateChanged,
  connectionChanged,
  permissionsChecked,
  deviceConfigurationRead,
} = deviceSlice.actions;
export const {
  selectIsInForeground,
  selectIsOnline,
  selectPermissions,
  selectHasLocationPermission,
  selectDeviceLocale,
  selectSensorAvailability,
  selectIsLiveActivityAllowed,
} = deviceSlice.selectors;
