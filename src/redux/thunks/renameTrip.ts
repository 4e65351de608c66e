import {updateTripName} from '../../database/updateTripName';
import {
  getTripNameError,
  getTripNameLength,
  MAX_TRIP_NAME_LENGTH,
} from '../../domain/tripName';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';

/** Stores the trimmed `name`. Rejects when it is invalid or the write fails. */
export function renameTrip(tripId: string, name: string): AppThunk {
  return async (dispatch, _getState, {sql, clock}) => {
    if (getTripNameError(name) !== null) {
      throw new RangeError(
        `name must have 1 to ${MAX_TRIP_NAME_LENGTH} characters, got ${getTripNameLength(name)}`,
      );
    }
    await updateTripName(sql, tripId, name.trim(), clock.getTimeMs());
    dispatch(tripsChanged({needsUpload: true}));
  };
}
