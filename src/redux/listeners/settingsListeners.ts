import {writeSettings} from '../../database/settingsRepository';
import {toastShown} from '../slices/interfaceSlice';
import {selectSettings, settingsChanged} from '../slices/settingsSlice';
import type {StartListening} from '../types';

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    async effect(
      _action,
      {dispatch, getState, extra: {keyValueStorage, logError}},
    ) {
      try {
        await writeSettings(keyValueStorage, selectSettings(getState()));
      } catch (error) {
        logError('writing settings failed', error);
        dispatch(toastShown('settings.saveFailed'));
      }
    },
  });
}
