import {max} from 'd3-array';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSpeedBand} from '../../domain/route/route';
import {getSplitLength, getSplitSpeedMps} from '../../domain/route/splits';
import type {TrackView} from '../../domain/route/trackView';
import type {Trip} from '../../domain/trip';
import {getDistanceUnit} from '../../domain/units';
import {useFormatter} from '../../hooks/useFormatter';
import {useSetting} from '../../hooks/useSetting';
import {SPEED_BAND_COLORS} from '../../theme/colors';
import {AppText} from '../common/AppText';
import {SectionHeading} from './SectionHeading';

const MAX_FONT_SCALE = 1.4;

interface SplitListProps {
  trip: Trip;
  track: TrackView;
}

/** Laid out by column, so that each column is as wide as its widest cell in any language and text size. */
export function SplitList({trip, track}: SplitListProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatNumber, formatSpeed} =
    useFormatter();
  const [speedUnit] = useSetting('speedUnit');
  const unit = getDistanceUnit(speedUnit);
  const splits = track.splits[unit];
  const splitLength = getSplitLength(trip.distanceM, unit);
  const topSpeedMps = trip.maxSpeedMps ?? 0;

  const rows = splits.map((split, index) => {
    const speedMps = getSplitSpeedMps(split, topSpeedMps);
    const distance = formatDistance(split.endDistanceM);
    return {
      speedMps,
      distance: distance.text,
      shortDistance:
        index === splits.length - 1
          ? distance.value
          : formatNumber((index + 1) * splitLength, 0),
      speed: formatSpeed(speedMps).text,
      duration: formatDuration(Math.round(split.durationS)).text,
    };
  });
  const fastestSpeedMps = max(rows, row => row.speedMps) || 1;

  function renderColumn(
    field: 'shortDistance' | 'speed' | 'duration',
    textProps: ComponentProps<typeof AppText>,
  ): ReactElement {
    return (
      <View aria-hidden style={styles.column}>
        {rows.map((row, index) => (
          <AppText
            key={index}
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}>
            {row[field]}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionHeading
        title={t('tripDetail.splits.title')}
        detail={t('tripDetail.splits.length', {
          length: formatNumber(splitLength, 0),
          unit: t(`common.units.${unit}`),
        })}
      />
      <View style={styles.table}>
        {renderColumn('shortDistance', {})}
        <View role="list" style={[styles.column, styles.barColumn]}>
          {rows.map((row, index) => (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={t('tripDetail.splits.row', row)}
              style={styles.barCell}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * row.speedMps) / fastestSpeedMps}%`,
                    backgroundColor:
                      SPEED_BAND_COLORS[
                        getSpeedBand(row.speedMps, track.route.speedRange)
                      ],
                  },
                ]}
              />
            </View>
          ))}
        </View>
        {renderColumn('speed', {variant: 'captionStrong', align: 'right'})}
        {renderColumn('duration', {color: 'textMuted', align: 'right'})}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: {flexDirection: 'row', gap: 12},
  column: {gap: 8},
  barColumn: {flex: 1},
  barCell: {flexGrow: 1, justifyContent: 'center'},
  bar: {minWidth: 12, height: 12, borderRadius: 6},
});
