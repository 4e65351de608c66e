import {selectIsInForeground} from '../slices/deviceSlice';
import {selectRunningTransfer} from '../slices/gpxTransferSlice';
import {launchCompleted} from '../slices/interfaceSlice';
import {selectUndoableTripIds, undoExpired} from '../slices/tripDeletionSlice';
import {
  completeDeletions,
  restoreHiddenTrips,
} from '../thunks/tripDeletionThunks';
import type {StartListening} from '../types';

const UNDO_TIMEOUT_MS = 5000;

export function addTripDeletionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchCompleted,
    effect: (_action, {dispatch}) => dispatch(restoreHiddenTrips()),
  });

  // Each delete restarts the timeout, and Undo cancels it.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUndoableTripIds(state).length !==
      selectUndoableTripIds(previousState).length,
    async effect(
      _action,
      {cancelActiveListeners, condition, dispatch, getState},
    ) {
      cancelActiveListeners();
      const tripIds = selectUndoableTripIds(getState());
      if (tripIds.length > 0) {
        // Undo also ends in the background, where iOS may suspend and then terminate the app,
        // and with an import, which may add a copy of a hidden trip.
        await condition(
          (_nextAction, state) =>
            !selectIsInForeground(state) ||
            selectRunningTransfer(state)?.status === 'importing',
          UNDO_TIMEOUT_MS,
        );
        dispatch(undoExpired());
        await dispatch(completeDeletions(tripIds));
      }
    },
  });
}
