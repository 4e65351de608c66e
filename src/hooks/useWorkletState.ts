import {useState} from 'react';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Mirrors `source` in React state, which is null until the UI thread reports. Only the calling component renders again. */
export function useWorkletState<Value extends number | boolean | null>(
  source: DerivedValue<Value>,
): Value | null {
  const [state, setState] = useState<Value | null>(null);
  useAnimatedReaction(
    () => source.value,
    (value, previousValue) => {
      if (value !== previousValue) {
        scheduleOnRN(setState, value);
      }
    },
  );
  return state;
}
