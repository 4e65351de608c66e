import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GpsStatus} from '../../domain/recording/gpsStatus';
import {useAppSelector} from '../../redux/hooks';
import {selectGpsStatus} from '../../redux/slices/readingsSlice';
import type {ColorName} from '../../theme/colors';
import {useColors} from '../../theme/useColors';
import {Chip} from '../common/Chip';

const BAR_HEIGHTS = [6, 10, 14];

const BAR_COLORS: Record<GpsStatus, ColorName[]> = {
  good: ['signalGood', 'signalGood', 'signalGood'],
  fair: ['marker', 'marker', 'onDarkLine'],
  poor: ['recording', 'onDarkLine', 'onDarkLine'],
  noFix: ['onDarkLine', 'onDarkLine', 'onDarkLine'],
};

export function GpsStatusChip(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const status = useAppSelector(selectGpsStatus);
  const bars = BAR_COLORS[status].map((color, index) => (
    <View
      key={index}
      style={[
        styles.bar,
        {height: BAR_HEIGHTS[index], backgroundColor: colors[color]},
      ]}
    />
  ));
  return (
    <Chip
      text={t(`speed.gps.${status}`)}
      leading={<View style={styles.bars}>{bars}</View>}
    />
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2},
});
