import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns false for a moment after mounting and after each change of `mode`. A control that has
 * just appeared under the finger uses it to ignore the second tap of a double tap.
 */
export function useDoubleTapGuard(mode: string | boolean): boolean {
  const [settledMode, setSettledMode] = useState<typeof mode | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledMode(mode),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [mode]);
  return settledMode === mode;
}
