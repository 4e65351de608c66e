import type {Unsubscribe} from '../../services/Unsubscribe';
import type {
  AppDispatch,
  RootState,
  StartListening,
  StoreServices,
} from '../types';

/** Keeps one subscription open for exactly as long as `selectIsNeeded` is true. */
export function subscribeWhile(
  startListening: StartListening,
  selectIsNeeded: (state: RootState) => boolean,
  subscribe: (dispatch: AppDispatch, services: StoreServices) => Unsubscribe,
): void {
  let isSubscribed = false;
  let unsubscribe: Unsubscribe | undefined;
  startListening({
    predicate: (_action, state) => selectIsNeeded(state) !== isSubscribed,
    effect(_action, {dispatch, getState, extra}) {
      // An earlier listener may have dispatched since the predicate's state was taken.
      if (selectIsNeeded(getState()) === isSubscribed) {
        return;
      }
      isSubscribed = !isSubscribed;
      if (isSubscribed) {
        unsubscribe = subscribe(dispatch, extra);
      } else {
        unsubscribe?.();
      }
    },
  });
}
