import {launchCompleted} from '../slices/interfaceSlice';
import {
  selectUndoableTripIds,
  tripHidden,
  undoExpired,
} from '../slices/tripDeletionSlice';
import {completeDeletions} from '../thunks/tripDeletionThunks';
import type {StartListening} from '../types';

const UNDO_TIMEOUT_MS = 5000;

export function addTripDeletionListeners(startListening: StartListening): void {
  // A trip is still hidden at launch when the app was terminated before its Undo expired.
  startListening({
    actionCreator: launchCompleted,
    effect: (_action, {dispatch}) => dispatch(completeDeletions()),
  });

  startListening({
    actionCreator: tripHidden,
    async effect(_action, {condition, dispatch, getState}) {
      const tripIds = selectUndoableTripIds(getState());
      // Undo ends this timeout, and a further delete replaces it with its own.
      const isSuperseded = await condition(
        (_nextAction, state) =>
          selectUndoableTripIds(state).length !== tripIds.length,
        UNDO_TIMEOUT_MS,
      );
      if (!isSuperseded) {
        dispatch(undoExpired());
        await dispatch(completeDeletions(tripIds));
      }
    },
  });
}
