import type {Unsubscribe} from './Unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}
