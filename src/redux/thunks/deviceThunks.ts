import type {PermissionName} from '../../domain/permissionState';
import {
  deviceConfigurationRead,
  permissionsChecked,
  selectPermissions,
} from '../slices/deviceSlice';
import type {AppThunk} from '../types';

export function refreshPermissions(): AppThunk {
  return async (dispatch, _getState, {permissions, logError}) => {
    try {
      dispatch(permissionsChecked(await permissions.checkPermissions()));
    } catch (error) {
      logError('checking permissions failed', error);
    }
  };
}

export function refreshDeviceState(): AppThunk {
  return (
    dispatch,
    _getState,
    {getDeviceLocale, sensorSource, liveActivity},
  ) => {
    dispatch(
      deviceConfigurationRead({
        locale: getDeviceLocale(),
        sensors: sensorSource.getAvailability(),
        isLiveActivityAllowed: liveActivity.isAllowed(),
      }),
    );
    return dispatch(refreshPermissions());
  };
}

export function requestPermission(name: PermissionName): AppThunk {
  return async (dispatch, _getState, {permissions, logError}) => {
    await permissions
      .requestPermission(name)
      .catch(error => logError(`requesting permission ${name} failed`, error));
    await dispatch(refreshPermissions());
  };
}

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, {permissions, logError}) =>
    permissions
      .openSystemSettings()
      .catch(error => logError('opening system settings failed', error));
}

/** Shows the system prompt while iOS still offers it, and otherwise opens the system settings. */
export function enableLocation(): AppThunk {
  return (dispatch, getState) =>
    selectPermissions(getState()).location === 'undetermined'
      ? dispatch(requestPermission('locationWhenInUse'))
      : dispatch(openSystemSettings());
}

/** "Always" waits for the first Start: requested first, iOS would grant it only provisionally. */
export function requestBasicPermissions(): AppThunk {
  return async dispatch => {
    await dispatch(requestPermission('locationWhenInUse'));
    await dispatch(requestPermission('motion'));
  };
}
