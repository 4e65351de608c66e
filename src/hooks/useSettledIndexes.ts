import {useCallback, useEffect, useRef, useState} from 'react';

const SETTLE_DELAY_MS = 200;

type ItemIndex = number | null;

interface SettledIndexes {
  /** The indexes of the items that were visible when the list last stopped scrolling. */
  settledIndexes: ItemIndex[];
  onScroll: () => void;
  onViewableItemsChanged: (change: {
    viewableItems: {index: ItemIndex}[];
  }) => void;
}

/** Pass both callbacks to a list. Nothing re-renders while it scrolls. */
export function useSettledIndexes(): SettledIndexes {
  const [settledIndexes, setSettledIndexes] = useState<ItemIndex[]>([]);
  const visibleIndexesRef = useRef(settledIndexes);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => setSettledIndexes(visibleIndexesRef.current),
      SETTLE_DELAY_MS,
    );
  }, []);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const onViewableItemsChanged: SettledIndexes['onViewableItemsChanged'] =
    useCallback(
      ({viewableItems}) => {
        visibleIndexesRef.current = viewableItems.map(item => item.index);
        restartTimeout();
      },
      [restartTimeout],
    );

  return {settledIndexes, onScroll: restartTimeout, onViewableItemsChanged};
}
