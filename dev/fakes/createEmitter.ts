import type {Unsubscribe} from '../../src/services/Unsubscribe';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  hasListeners(): boolean;
}

/** `maxListenerCount` mirrors a native source that supports only one watch. */
export function createEmitter<Value>(
  maxListenerCount = Infinity,
): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      if (listeners.size >= maxListenerCount) {
        throw new Error(
          `listener count must be at most ${maxListenerCount}, got ${listeners.size + 1}`,
        );
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
