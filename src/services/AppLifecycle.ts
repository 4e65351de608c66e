import type {Unsubscribe} from './Unsubscribe';

/** `inactive` means that a system prompt or the app switcher covers the app. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getAppState(): AppState;
  watchAppState(listener: (appState: AppState) => void): Unsubscribe;
}
