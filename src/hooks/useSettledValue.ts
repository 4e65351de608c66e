import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDebouncedState} from './useDebouncedState';

const SETTLE_DELAY_MS = 100;

/** Returns the value at which `source` last came to rest, or null before it first has. */
export function useSettledValue<Value extends object>(
  source: DerivedValue<Value>,
): Value | null {
  const [settledValue, setSettledValue] = useDebouncedState<Value | null>(
    null,
    SETTLE_DELAY_MS,
  );
  useAnimatedReaction(
    () => source.value,
    value => scheduleOnRN(setSettledValue, value),
  );
  return settledValue;
}
