import {useNavigation} from '@react-navigation/native';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {TripSummary} from '../../domain/tripList';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch} from '../../redux/hooks';
import {deleteTrip} from '../../redux/thunks/tripDeletionThunks';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {SwipeDeleteAction} from './SwipeDeleteAction';
import {TripCard} from './TripCard';
import {ROW_GAP} from './tripRowMetrics';

interface TripRowProps {
  trip: TripSummary;
  isTileMapAllowed: boolean;
  /** The row closes when this becomes false. */
  isSwiped: boolean;
  onSwipedTripChange: (tripId: string | null) => void;
}

/** A short swipe uncovers Delete, and a full swipe deletes. */
export const TripRow = memo(function TripRow({
  trip,
  isTileMapAllowed,
  isSwiped,
  onSwipedTripChange,
}: TripRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {feedback} = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isFullSwipeRef = useRef(false);

  // The cleanup closes the row when `isSwiped` becomes false.
  useLayoutEffect(
    () => (isSwiped ? swipeableRef.current?.close : undefined),
    [isSwiped],
  );
  // The list recycles this row for other trips, which must not inherit its offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [trip.id]);

  const trackFullSwipe = useCallback(
    (isFullSwipe: boolean) => {
      isFullSwipeRef.current = isFullSwipe;
      if (isFullSwipe) {
        feedback.playHaptic('impact');
      }
    },
    [feedback],
  );

  function openTrip(): void {
    Keyboard.dismiss();
    onSwipedTripChange(null);
    navigation.navigate('TripDetail', {tripId: trip.id});
  }

  async function deleteRow(): Promise<void> {
    // The search keyboard would cover Undo.
    Keyboard.dismiss();
    await dispatch(deleteTrip(trip.id));
    onSwipedTripChange(null);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => onSwipedTripChange(trip.id)}
      onSwipeableWillOpen={() => isFullSwipeRef.current && deleteRow()}
      onSwipeableWillClose={() => isSwiped && onSwipedTripChange(null)}
      renderRightActions={(_progress, translation) => (
        <SwipeDeleteAction
          translation={translation}
          isRevealed={isSwiped}
          onFullSwipeChange={trackFullSwipe}
          onPress={deleteRow}
        />
      )}>
      <TripCard
        trip={trip}
        isTileMapAllowed={isTileMapAllowed}
        onOpen={openTrip}
        onDelete={deleteRow}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // The card's shadow, and the swiped card itself, extend beyond the row.
  row: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: ROW_GAP,
    overflow: 'visible',
  },
});
