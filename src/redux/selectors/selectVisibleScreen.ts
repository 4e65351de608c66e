import type {ScreenName} from '../../domain/screenName';
import {selectIsInForeground} from '../slices/deviceSlice';
import {selectFocusedScreen} from '../slices/interfaceSlice';
import type {RootState} from '../types';

/** Returns the focused screen, or null while the app is in the background. */
export function selectVisibleScreen(state: RootState): ScreenName | null {
  return selectIsInForeground(state) ? selectFocusedScreen(state) : null;
}
