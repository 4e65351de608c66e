import {useState, useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../services/Unsubscribe';

/** Holds a fast sensor's latest value outside Redux and React state. It is null while the sensor is off. */
export interface SampleStore<Sample> {
  getSample(): Sample | null;
  setSample(sample: Sample | null): void;
  subscribe(listener: () => void): Unsubscribe;
}

function createSampleStore<Sample>(): SampleStore<Sample> {
  const listeners = new Set<() => void>();
  let latestSample: Sample | null = null;
  return {
    getSample: () => latestSample,
    setSample(sample) {
      latestSample = sample;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** A new sample does not re-render the component that owns the store. */
export function useSampleStore<Sample>(): SampleStore<Sample> {
  const [store] = useState(createSampleStore<Sample>);
  return store;
}

/** Re-renders only when the selected value changes. Returns null while there is no sample. */
export function useSampleSelector<
  Sample,
  Value extends string | number | boolean | null,
>(store: SampleStore<Sample>, select: (sample: Sample) => Value): Value | null {
  return useSyncExternalStore(store.subscribe, () => {
    const sample = store.getSample();
    return sample === null ? null : select(sample);
  });
}
