import {useCallback, useEffect, useRef, useState} from 'react';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const SETTLE_DELAY_MS = 100;

/** Returns the value at which `source` last came to rest, or null before it first has. */
export function useSettledValue<Value extends object>(
  source: DerivedValue<Value>,
): Value | null {
  const [settledValue, setSettledValue] = useState<Value | null>(null);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimer = useCallback((value: Value) => {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(
      () => setSettledValue(value),
      SETTLE_DELAY_MS,
    );
  }, []);
  useAnimatedReaction(
    () => source.value,
    value => scheduleOnRN(restartTimer, value),
  );
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  return settledValue;
}
