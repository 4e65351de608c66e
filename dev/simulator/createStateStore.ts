import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {createEmitter} from '../fakes/createEmitter';
import type {SimulatorState} from './simulatorState';

type NestedField = 'readings' | 'permissions' | 'sensors';

export type StateChanges = Partial<Omit<SimulatorState, NestedField>> & {
  [Field in NestedField]?: Partial<SimulatorState[Field]>;
};

export interface StateStore {
  getState(): SimulatorState;
  setState(changes: StateChanges): void;
  subscribe(listener: (changes: StateChanges) => void): Unsubscribe;
}

export function createStateStore(initialState: SimulatorState): StateStore {
  const emitter = createEmitter<StateChanges>();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = {
        ...state,
        ...changes,
        readings: {...state.readings, ...changes.readings},
        permissions: {...state.permissions, ...changes.permissions},
        sensors: {...state.sensors, ...changes.sensors},
      };
      emitter.emit(changes);
    },
    subscribe: emitter.subscribe,
  };
}
