import {useEffect, useState} from 'react';

// Longer than the interval of a double tap, and than a sheet's animation.
const SETTLE_DELAY_MS = 350;

/** Returns false for a moment after mounting and after each change of `mode`. */
export function useIsSettled(mode: string | boolean): boolean {
  const [settledMode, setSettledMode] = useState<typeof mode | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledMode(mode), SETTLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [mode]);
  return settledMode === mode;
}
