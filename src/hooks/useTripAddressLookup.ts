import {useEffect} from 'react';
import type {Trip} from '../domain/trip';
import {useAppDispatch} from '../redux/hooks';
import {openedTripChanged} from '../redux/slices/addressSlice';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Fills in the trip's missing start or end address while Trip detail is visible. */
export function useTripAddressLookup({
  id,
  startAddress,
  endAddress,
}: Trip): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible('TripDetail');
  const isNeeded = isVisible && (startAddress === null || endAddress === null);

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    dispatch(openedTripChanged(id));
    return () => {
      dispatch(openedTripChanged(null));
    };
  }, [dispatch, id, isNeeded]);
}
