import {
  buildTripRestore,
  listPendingDeleteIds,
  markTripPendingDelete,
} from '../../database/pendingDeleteRepository';
import {
  buildEditMark,
  buildTombstoneStatements,
} from '../../database/tripRepository';
import {toastShown} from '../slices/interfaceSlice';
import {
  restoreFailed,
  restoreStarted,
  tripHidden,
} from '../slices/tripDeletionSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';

/** Hides a trip and offers Undo. Resolves to false, after telling the user, when the write fails. */
export function deleteTrip(tripId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {sql, logError}) => {
    try {
      if (await markTripPendingDelete(sql, tripId)) {
        dispatch(tripHidden(tripId));
        dispatch(tripsChanged({needsUpload: false}));
      }
      return true;
    } catch (error) {
      logError(`hiding trip ${tripId} failed`, error);
      dispatch(toastShown('trips.deleteFailed'));
      return false;
    }
  };
}

export function restoreTrips(tripIds: string[]): AppThunk {
  return async (dispatch, _getState, {sql, logError}) => {
    dispatch(restoreStarted(tripIds));
    try {
      await sql.executeBatch(tripIds.map(buildTripRestore));
      dispatch(tripsChanged({needsUpload: false}));
    } catch (error) {
      logError(`restoring trips ${tripIds.join(', ')} failed`, error);
      dispatch(restoreFailed(tripIds));
    }
  };
}

/** A trip that is still hidden at launch may be one whose Undo could not be written, so it is kept. */
export function restoreHiddenTrips(): AppThunk {
  return async (dispatch, _getState, {sql}) => {
    const tripIds = await listPendingDeleteIds(sql);
    if (tripIds.length > 0) {
      await dispatch(restoreTrips(tripIds));
    }
  };
}

/** Reduces hidden trips to tombstones. It skips a trip that sync has already deleted. */
export function completeDeletions(tripIds: string[]): AppThunk {
  return async (dispatch, _getState, {sql, clock, logError}) => {
    try {
      const statements = (await listPendingDeleteIds(sql))
        .filter(tripId => tripIds.includes(tripId))
        .flatMap(tripId => [
          ...buildTombstoneStatements(tripId),
          buildEditMark(tripId, clock.getTimeMs()),
        ]);
      if (statements.length > 0) {
        await sql.executeBatch(statements);
        dispatch(tripsChanged({needsUpload: true}));
      }
    } catch (error) {
      logError('writing tombstones failed', error);
      dispatch(toastShown('trips.deletePostponed'));
    }
  };
}
