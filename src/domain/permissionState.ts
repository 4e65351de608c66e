export const PERMISSION_NAMES = [
  'locationWhenInUse',
  'locationAlways',
  'preciseLocation',
  'motion',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface PermissionState {
  location: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  isLocationPrecise: boolean;
  motion: 'undetermined' | 'denied' | 'granted';
}

export function hasLocationPermission({location}: PermissionState): boolean {
  return location === 'whenInUse' || location === 'always';
}

export function isPermissionGranted(
  state: PermissionState,
  name: PermissionName,
): boolean {
  switch (name) {
    case 'locationWhenInUse':
      return hasLocationPermission(state);
    case 'locationAlways':
      return state.location === 'always';
    case 'preciseLocation':
      return hasLocationPermission(state) && state.isLocationPrecise;
    case 'motion':
      return state.motion === 'granted';
  }
}
