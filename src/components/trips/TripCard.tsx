import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RectButton} from 'react-native-gesture-handler';
import type {TripSummary} from '../../domain/tripList';
import {useFormatter} from '../../hooks/useFormatter';
import {CARD_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {RouteThumbnail} from '../map/RouteThumbnail';
import {TripFigure} from './TripFigure';
import {ROW_PADDING, THUMBNAIL_SIZE} from './tripRowMetrics';

interface TripCardProps {
  trip: TripSummary;
  isTileMapAllowed: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

export function TripCard({
  trip,
  isTileMapAllowed,
  onOpen,
  onDelete,
}: TripCardProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const startTimeMs = Date.parse(trip.startedAt);
  const day = formatter.formatDay(startTimeMs, trip.utcOffsetMinutes);
  const time = formatter.formatTime(startTimeMs, trip.utcOffsetMinutes);
  const distance = formatter.formatDistance(trip.distanceM).text;
  const duration = formatter.formatDuration(trip.totalTimeS).text;
  // Without times, `startedAt` is the time of the import.
  const hasTimes = trip.totalTimeS !== null;
  const labelKey = hasTimes ? 'trips.rowLabel' : 'trips.rowLabelWithoutTimes';

  // A swipe cancels the press of a `RectButton`, but not that of a `Pressable`.
  return (
    <Card style={styles.card}>
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={t(labelKey, {
          name: trip.name,
          day,
          time,
          distance,
          duration,
        })}
        accessibilityActions={[{name: 'delete', label: t('trips.delete')}]}
        onAccessibilityAction={({nativeEvent}) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        }}
        onAccessibilityTap={onOpen}
        onPress={onOpen}
        underlayColor={colors.accent}
        style={styles.button}>
        <View style={styles.content}>
          <RouteThumbnail
            thumbnailPath={trip.thumbnailPath}
            size={THUMBNAIL_SIZE}
            isTileMapAllowed={isTileMapAllowed}
          />
          <View style={styles.text}>
            <AppText variant="headline" numberOfLines={2}>
              {trip.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {hasTimes ? `${day} · ${time}` : t('trips.importedOn', {day})}
            </AppText>
            <View style={styles.figures}>
              <TripFigure icon={Route} text={distance} />
              <TripFigure icon={Timer} text={duration} />
            </View>
          </View>
          <ChevronRight size={20} color={colors.textMuted} />
        </View>
      </RectButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  button: {borderRadius: CARD_RADIUS},
  content: {
    padding: ROW_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, marginLeft: 14, marginRight: 4},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    marginTop: 5,
  },
});
