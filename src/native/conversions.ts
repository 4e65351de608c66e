import type {GeolocationResponse} from '@react-native-community/geolocation';
import type {AppStateStatus} from 'react-native';
import type {PermissionStatus} from 'react-native-permissions';
import type {PermissionState} from '../domain/permissionState';
import {convertNegativeToNull, type RawFix} from '../domain/recording/fix';
import type {HeadingSample} from '../domain/sensorSamples';
import type {AppState} from '../services/AppLifecycle';
import type {SqlStatement} from '../services/SqlDriver';

/** CoreLocation's marker for an invalid value. The library's types allow null, which iOS never sends. */
const INVALID_VALUE = -1;
const HPA_PER_KPA = 10;

export function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): RawFix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    hAccM: coords.accuracy,
    speedMps: coords.speed ?? INVALID_VALUE,
    // The library's `heading` is the direction of travel.
    courseDeg: coords.heading ?? INVALID_VALUE,
    altGpsM: coords.altitude ?? 0,
    vAccM: coords.altitudeAccuracy ?? INVALID_VALUE,
  };
}

export function convertHeading(
  magneticHeadingDeg: number,
  trueHeadingDeg: number,
  accuracyDeg: number,
): HeadingSample {
  return {
    magneticHeadingDeg,
    trueHeadingDeg: convertNegativeToNull(trueHeadingDeg),
    accuracyDeg: convertNegativeToNull(accuracyDeg),
  };
}

export function convertKPaToHPa(pressureKPa: number): number {
  return pressureKPa * HPA_PER_KPA;
}

/** `unknown` occurs only during launch, before the app becomes active. */
export function convertAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

/** In react-native-permissions, `denied` means that iOS has not asked yet, and `blocked` that the user refused. */
export function convertPermissionStatus(
  status: PermissionStatus,
): PermissionState['motion'] {
  if (status === 'granted') {
    return 'granted';
  }
  return status === 'denied' ? 'undetermined' : 'denied';
}

export function convertLocationStatuses(
  whenInUseStatus: PermissionStatus,
  alwaysStatus: PermissionStatus,
): PermissionState['location'] {
  const status = convertPermissionStatus(whenInUseStatus);
  if (status !== 'granted') {
    return status;
  }
  return alwaysStatus === 'granted' ? 'always' : 'whenInUse';
}

/** In a batch, nitro-sqlite reads `params: []` as zero parameter sets and silently skips the statement. */
export function omitEmptyParams({query, params}: SqlStatement): SqlStatement {
  return params?.length ? {query, params} : {query};
}
