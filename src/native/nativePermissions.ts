import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type {PermissionName} from '../domain/permissionState';
import type {Permissions} from '../services/Permissions';
import {convertLocationStatuses, convertPermissionStatus} from './conversions';

const {LOCATION_WHEN_IN_USE, LOCATION_ALWAYS, MOTION} = PERMISSIONS.IOS;

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

// No request depends on an earlier check: after Allow Once, Always stays `blocked` although iOS may prompt again.
const REQUESTS: Record<PermissionName, () => Promise<unknown>> = {
  locationWhenInUse: () => request(LOCATION_WHEN_IN_USE),
  locationAlways: () => request(LOCATION_ALWAYS),
  preciseLocation: () =>
    requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY}),
  motion: () => request(MOTION),
};

export const nativePermissions: Permissions = {
  async checkPermissions() {
    const [whenInUseStatus, alwaysStatus, motionStatus] = await Promise.all([
      check(LOCATION_WHEN_IN_USE),
      check(LOCATION_ALWAYS),
      check(MOTION),
    ]);
    return {
      location: convertLocationStatuses(whenInUseStatus, alwaysStatus),
      // `checkLocationAccuracy` rejects without a location permission.
      isLocationPrecise:
        whenInUseStatus !== 'granted' ||
        (await checkLocationAccuracy()) === 'full',
      motion: convertPermissionStatus(motionStatus),
    };
  },
  async requestPermission(name) {
    await REQUESTS[name]();
  },
  openSystemSettings: () => openSettings('application'),
};
