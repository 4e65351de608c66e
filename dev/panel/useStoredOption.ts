import {useState} from 'react';

/** Holds one key of `options` in state that survives a reload. */
export function useStoredOption<Value extends string>(
  name: string,
  options: Record<Value, string>,
  defaultValue: NoInfer<Value>,
): [Value, (value: Value) => void] {
  const key = `panel:${name}`;
  const [value, setValue] = useState(() => {
    const storedValue = localStorage.getItem(key) ?? '';
    return storedValue in options ? (storedValue as Value) : defaultValue;
  });

  function storeValue(nextValue: Value): void {
    localStorage.setItem(key, nextValue);
    setValue(nextValue);
  }
  return [value, storeValue];
}
