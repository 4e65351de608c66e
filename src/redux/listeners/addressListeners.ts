import {isAnyOf} from '@reduxjs/toolkit';
import {createSerialQueue} from '../createSerialQueue';
import {selectCompassLookupFix} from '../selectors/addressSelectors';
import {
  addressFetched,
  openedTripChanged,
  rateLimitExpired,
  startLookupQueued,
} from '../slices/addressSlice';
import {connectionChanged} from '../slices/deviceSlice';
import {pointRecorded} from '../slices/recorderSlice';
import {queueStartLookup, resolveAddresses} from '../thunks/addressThunks';
import type {StartListening} from '../types';

const isLookupTrigger = isAnyOf(
  addressFetched,
  connectionChanged,
  openedTripChanged,
  rateLimitExpired,
  startLookupQueued,
);

export function addAddressListeners(startListening: StartListening): void {
  // In order, so that an outlier's address cannot be written after its removal.
  const enqueueTask = createSerialQueue();

  startListening({
    predicate: (action, state, previousState) =>
      isLookupTrigger(action) ||
      selectCompassLookupFix(state) !== selectCompassLookupFix(previousState),
    effect: (_action, {dispatch}) =>
      enqueueTask(() => dispatch(resolveAddresses())),
  });

  startListening({
    predicate: (action): action is ReturnType<typeof pointRecorded> =>
      pointRecorded.match(action) && action.payload.point.sequence === 0,
    effect: ({payload: {point}}, {dispatch}) =>
      enqueueTask(() => dispatch(queueStartLookup(point.tripId))),
  });
}
