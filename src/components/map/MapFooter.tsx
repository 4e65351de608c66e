import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SpeedRange} from '../../domain/route/route';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {SPEED_BAND_COLORS} from '../../theme/colors';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface MapFooterProps {
  isMapUnavailable: boolean;
  /** Null hides the legend of the speed bands. */
  speedRange: SpeedRange | null;
}

export function MapFooter({
  isMapUnavailable,
  speedRange,
}: MapFooterProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {Gradient} = useServices();
  const {formatSpeed} = useFormatter();
  const topSpeed = formatSpeed(speedRange?.maxMps ?? null).text;
  return (
    <View style={styles.row}>
      {isMapUnavailable && (
        <Card style={[styles.pill, styles.shrinkable]}>
          <MapPinOff size={14} color={colors.textMuted} />
          <AppText
            variant="footnote"
            color="textMuted"
            style={styles.shrinkable}>
            {t('tripDetail.map.unavailable')}
          </AppText>
        </Card>
      )}
      {speedRange && (
        <Card
          accessible
          role="img"
          aria-label={t('tripDetail.map.legend', {topSpeed})}
          style={[styles.pill, styles.legend]}>
          <AppText variant="footnote">
            {formatSpeed(speedRange.minMps).value}
          </AppText>
          <Gradient colors={SPEED_BAND_COLORS} style={styles.gradient} />
          <AppText variant="footnote">{topSpeed}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 28, flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  pill: {
    minHeight: 28,
    paddingVertical: 4,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  shrinkable: {flexShrink: 1},
  legend: {marginLeft: 'auto'},
  gradient: {width: 60, height: 7, borderRadius: 4},
});
