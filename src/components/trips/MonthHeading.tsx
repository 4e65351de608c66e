import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TripSummary} from '../../domain/tripList';
import {useFormatter} from '../../hooks/useFormatter';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {AppText} from '../common/AppText';

interface MonthHeadingProps {
  /** Any trip of the month. */
  trip: TripSummary;
  isDistanceShown: boolean;
}

export function MonthHeading({
  trip,
  isDistanceShown,
}: MonthHeadingProps): ReactElement {
  const {formatMonth, formatDistance} = useFormatter();
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="label" color="textMuted" style={styles.month}>
        {formatMonth(Date.parse(trip.startedAt), trip.utcOffsetMinutes)}
      </AppText>
      {isDistanceShown && (
        <AppText variant="label" color="textMuted">
          {formatDistance(trip.monthDistanceM).text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN + 4,
    paddingVertical: 8,
  },
  month: {flex: 1},
});
