export interface PermissionState {
  location: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  isLocationPrecise: boolean;
  motion: 'undetermined' | 'denied' | 'granted';
}

export function hasLocationPermission({location}: PermissionState): boolean {
  return location === 'whenInUse' || location === 'always';
}
