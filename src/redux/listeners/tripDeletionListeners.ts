import {launchCompleted} from '../slices/interfaceSlice';
import {selectUndoableTripIds, undoExpired} from '../slices/tripDeletionSlice';
import {completeDeletions} from '../thunks/tripDeletionThunks';
import type {StartListening} from '../types';

const UNDO_TIMEOUT_MS = 5000;

export function addTripDeletionListeners(startListening: StartListening): void {
  // A trip is still hidden at launch when the app was terminated before its Undo expired.
  startListening({
    actionCreator: launchCompleted,
    effect: (_action, {dispatch}) => dispatch(completeDeletions()),
  });

  // Each delete restarts the timeout, and Undo cancels it.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUndoableTripIds(state).length !==
      selectUndoableTripIds(previousState).length,
    async effect(_action, {cancelActiveListeners, delay, dispatch, getState}) {
      cancelActiveListeners();
      const tripIds = selectUndoableTripIds(getState());
      if (tripIds.length > 0) {
        await delay(UNDO_TIMEOUT_MS);
        dispatch(undoExpired());
        await dispatch(completeDeletions(tripIds));
      }
    },
  });
}
