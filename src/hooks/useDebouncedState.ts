import {useCallback, useEffect, useRef, useState} from 'react';

/** Like `useState`, but a value takes effect only when `delayMs` pass without another. */
export function useDebouncedState<Value>(
  initialValue: Value,
  delayMs: number,
): [value: Value, setValue: (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleValue = useCallback(
    (nextValue: Value) => {
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = setTimeout(() => setValue(nextValue), delayMs);
    },
    [delayMs],
  );
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  return [value, scheduleValue];
}
