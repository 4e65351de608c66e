import {
  selectHasLocationPermission,
  selectPermissions,
} from '../slices/deviceSlice';
import {selectIsWriteFailing, selectRecording} from '../slices/recorderSlice';
import type {RootState} from '../types';

export type SpeedHintName =
  'writeFailing' | 'preciseLocation' | 'foregroundOnly';

/** Returns the most serious limit on measuring or recording, or null when there is none. */
export function selectSpeedHint(state: RootState): SpeedHintName | null {
  const {location, isLocationPrecise} = selectPermissions(state);
  if (selectIsWriteFailing(state)) {
    return 'writeFailing';
  }
  if (selectHasLocationPermission(state) && !isLocationPrecise) {
    return 'preciseLocation';
  }
  return selectRecording(state) && location === 'whenInUse'
    ? 'foregroundOnly'
    : null;
}
