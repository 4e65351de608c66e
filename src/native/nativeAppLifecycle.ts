import {AppState} from 'react-native';
import type {AppLifecycle} from '../services/AppLifecycle';
import {convertAppState} from './conversions';

export const nativeAppLifecycle: AppLifecycle = {
  getAppState: () => convertAppState(AppState.currentState),
  watchAppState(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
};
