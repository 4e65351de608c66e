import {selectIsInForeground} from './slices/deviceSlice';
import type {AppStore} from './store';

/**
 * Returns `store` with subscribers that hear nothing in the background, so that React does not
 * render during hours of recording on a locked phone. Thunks and listeners are not affected.
 */
export function muteStoreInBackground(store: AppStore): AppStore {
  return {
    ...store,
    subscribe(listener) {
      let wasInForeground = true;
      return store.subscribe(() => {
        const isInForeground = selectIsInForeground(store.getState());
        const shouldNotify = isInForeground || wasInForeground;
        wasInForeground = isInForeground;
        if (shouldNotify) {
          listener();
        }
      });
    },
  };
}
