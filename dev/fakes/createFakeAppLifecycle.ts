import type {AppLifecycle, AppState} from '../../src/services/AppLifecycle';
import {createEmitter} from './createEmitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setAppState(appState: AppState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<AppState>();
  let currentAppState: AppState = 'active';
  return {
    getAppState: () => currentAppState,
    watchAppState: changes.subscribe,
    setAppState(appState) {
      currentAppState = appState;
      changes.emit(appState);
    },
  };
}
