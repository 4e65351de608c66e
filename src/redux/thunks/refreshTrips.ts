import {toastShown} from '../slices/interfaceSlice';
import {selectSync} from '../slices/syncSlice';
import type {AppThunk} from '../types';
import {syncNow} from './syncThunks';

/** Syncs at the user's request, so a failure is shown at once and not only in Settings. */
export function refreshTrips(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(syncNow());
    const {failure} = selectSync(getState());
    if (failure) {
      dispatch(toastShown(`sync.notice.${failure}`));
    }
  };
}
