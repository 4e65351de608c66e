import {useCallback, useRef} from 'react';
import {useDebouncedState} from './useDebouncedState';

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
  const [settledIndexes, setSettledIndexes] = useDebouncedState<ItemIndex[]>(
    [],
    SETTLE_DELAY_MS,
  );
  const visibleIndexesRef = useRef(settledIndexes);

  const restartTimeout = useCallback(
    () => setSettledIndexes(visibleIndexesRef.current),
    [setSettledIndexes],
  );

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
