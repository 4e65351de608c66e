import {hasLocationPermission} from '../../src/domain/permissionState';
import type {BrowserServices} from './createBrowserServices';
import type {StateChanges} from './createStateStore';
import type {SimulatorState} from './simulatorState';

/** Passes the fields of `state` that `changes` names to the fakes. */
export function applyDeviceState(
  services: BrowserServices,
  state: SimulatorState,
  changes: StateChanges,
): void {
  const {appLifecycle} = services;
  const isLocaleChanged =
    'languageTag' in changes || 'uses24HourClock' in changes;

  if (changes.promptAnswer) {
    services.permissions.setPromptAnswer(state.promptAnswer);
  }
  if (changes.storageFault) {
    services.sql.setStorageFault(state.storageFault);
  }
  if (changes.addressSource && changes.addressSource !== 'server') {
    services.addressClient.setResponse({mode: changes.addressSource});
  }
  if (changes.sensors) {
    services.sensorSource.setAvailability(state.sensors);
  }
  if ('isOnline' in changes) {
    services.connectivity.setIsOnline(state.isOnline);
  }
  if (isLocaleChanged) {
    services.device.locale = {
      languageTags: [state.languageTag],
      regionCode: new Intl.Locale(state.languageTag).maximize().region ?? '',
      uses24HourClock: state.uses24HourClock,
    };
  }
  if (changes.permissions) {
    services.permissions.setState(state.permissions);
    if (!hasLocationPermission(state.permissions)) {
      services.locationSource.emitPermissionDenied();
    }
  }

  // On the phone, system settings change outside the app, which reads them when it becomes active.
  const isSystemChanged =
    isLocaleChanged || changes.permissions || changes.sensors;
  if (isSystemChanged && appLifecycle.getAppState() === 'active') {
    appLifecycle.setAppState('inactive');
    appLifecycle.setAppState('active');
  }
}
