import type {ScreenName} from '../../domain/screenName';
import {selectVisibleScreen} from '../selectors/selectVisibleScreen';
import {appStateChanged, connectionChanged} from '../slices/deviceSlice';
import {launchCompleted} from '../slices/interfaceSlice';
import {refreshDeviceState} from '../thunks/deviceThunks';
import type {StartListening} from '../types';
import {subscribeWhile} from './subscribeWhile';

const INSTRUMENT_SCREENS: (ScreenName | null)[] = [
  'Compass',
  'Speed',
  'Level',
  'HeadUpDisplay',
];

export function addDeviceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchCompleted,
    effect(_action, {dispatch, extra: {appLifecycle, connectivity}}) {
      appLifecycle.watchAppState(appState => {
        dispatch(appStateChanged(appState));
        if (appState === 'active') {
          dispatch(refreshDeviceState());
        }
      });
      dispatch(appStateChanged(appLifecycle.getAppState()));
      connectivity.watchConnection(isOnline =>
        dispatch(connectionChanged(isOnline)),
      );
    },
  });

  subscribeWhile(
    startListening,
    state => INSTRUMENT_SCREENS.includes(selectVisibleScreen(state)),
    (_dispatch, {setKeepAwake}) => {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    },
  );
}
