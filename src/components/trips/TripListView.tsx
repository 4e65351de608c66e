import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {memo, useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  insertMonthHeadings,
  type TripList,
  type TripListItem,
} from '../../domain/tripList';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useSettledIndexes} from '../../hooks/useSettledIndexes';
import {useSyncRefreshControl} from '../../hooks/useSyncRefreshControl';
import {BUTTON_HEIGHT} from '../../theme/metrics';
import {MonthHeading} from './MonthHeading';
import {TripRow} from './TripRow';

/** The next page loads when the end of the list is this many viewport heights away. */
const PRELOAD_VIEWPORT_COUNT = 2;

interface TripListViewProps {
  list: TripList;
  onEndReached: () => void;
}

export const TripListView = memo(function TripListView({
  list,
  onEndReached,
}: TripListViewProps): ReactElement {
  const listRef = useRef<FlashListRef<TripListItem>>(null);
  const items = useMemo(() => insertMonthHeadings(list.trips), [list.trips]);
  const [swipedTripId, setSwipedTripId] = useState<string | null>(null);
  const {settledIndexes, onScroll, onViewableItemsChanged} =
    useSettledIndexes();
  const isScreenVisible = useIsScreenVisible('Trips');
  const refreshControl = useSyncRefreshControl();
  useScrollToTop(listRef);

  function renderItem({
    item: {type, trip},
    index,
  }: ListRenderItemInfo<TripListItem>): ReactElement {
    if (type === 'month') {
      // Above search results, the whole month's distance would read as their sum.
      return (
        <MonthHeading trip={trip} isDistanceShown={list.searchText === ''} />
      );
    }
    return (
      <TripRow
        trip={trip}
        isTileMapAllowed={isScreenVisible && settledIndexes.includes(index)}
        isSwiped={trip.id === swipedTripId}
        onSwipedTripChange={setSwipedTripId}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="trip-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={PRELOAD_VIEWPORT_COUNT}
      onScroll={onScroll}
      onScrollBeginDrag={() => setSwipedTripId(null)}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // The last row can scroll clear of the Undo toast.
  content: {paddingBottom: BUTTON_HEIGHT + 16},
});
