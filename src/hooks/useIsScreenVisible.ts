import type {ScreenName} from '../domain/screenName';
import {useAppSelector} from '../redux/hooks';
import {selectVisibleScreen} from '../redux/selectors/selectVisibleScreen';

/** True while `screenName` is focused and the app is in the foreground. */
export function useIsScreenVisible(screenName: ScreenName): boolean {
  return useAppSelector(state => selectVisibleScreen(state) === screenName);
}
