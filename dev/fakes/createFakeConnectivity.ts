import type {Connectivity} from '../../src/services/Connectivity';
import {createEmitter} from './createEmitter';

export interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    watchConnection(listener) {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isCurrentlyOnline,
    setIsOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
