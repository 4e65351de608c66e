import {useSyncExternalStore} from 'react';
import type {StateStore} from './createStateStore';
import type {SimulatorState} from './simulatorState';

export function useSimulatorState(store: StateStore): SimulatorState {
  return useSyncExternalStore(store.subscribe, store.getState);
}
