import {
  ADDRESS_FALLBACK_RADIUS_M,
  findNearestAddress,
} from '../../domain/address';
import type {Fix} from '../../domain/recording/fix';
import {selectAddressState} from '../slices/addressSlice';
import {selectIsOnline} from '../slices/deviceSlice';
import {selectGpsStatus, selectLastFix} from '../slices/readingsSlice';
import type {RootState} from '../types';
import {selectVisibleScreen} from './selectVisibleScreen';

type MissingAddressReason = 'unavailable' | 'noFix' | 'imprecise' | 'loading';

/** Returns the last fix, unless it is so coarse that its address would name the wrong street. */
function selectAddressableFix(state: RootState): Fix | null {
  const fix = selectLastFix(state);
  return fix && fix.hAccM <= ADDRESS_FALLBACK_RADIUS_M ? fix : null;
}

/** Returns the fix whose address Compass needs now, or null. */
export function selectCompassLookupFix(state: RootState): Fix | null {
  return selectVisibleScreen(state) === 'Compass'
    ? selectAddressableFix(state)
    : null;
}

/** Returns the address of the last fix, or null when no address near it is known. */
export function selectAddressText(state: RootState): string | null {
  const fix = selectAddressableFix(state);
  const {nearbyAddress, lastFetchedAddress} = selectAddressState(state);
  const address =
    fix &&
    findNearestAddress(
      [nearbyAddress, lastFetchedAddress],
      fix,
      ADDRESS_FALLBACK_RADIUS_M,
    );
  return address?.text ?? null;
}

export function selectMissingAddressReason(
  state: RootState,
): MissingAddressReason {
  if (
    !selectIsOnline(state) ||
    selectAddressState(state).hasLastRequestFailed
  ) {
    return 'unavailable';
  }
  if (selectGpsStatus(state) === 'noFix') {
    return 'noFix';
  }
  return selectAddressableFix(state) ? 'loading' : 'imprecise';
}
