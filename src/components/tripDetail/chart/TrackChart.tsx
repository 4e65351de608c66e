import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {
  ChartSeries,
  TrackProfile,
} from '../../../domain/route/trackProfile';
import {
  getDistanceUnit,
  getLengthUnit,
  METERS_PER_UNIT,
  SPEED_FACTORS,
} from '../../../domain/units';
import {useFormatter} from '../../../hooks/useFormatter';
import {useSetting} from '../../../hooks/useSetting';
import type {TrackCursor} from '../../../hooks/useTrackCursor';
import {useColors} from '../../../theme/useColors';
import {ChartCursor} from './ChartCursor';
import {ChartFrame} from './ChartFrame';
import {buildChartLayout} from './chartLayout';
import {ChartPlot} from './ChartPlot';

/** Keeps sensor noise on level ground from looking like hills. In meters or feet. */
const MIN_ALTITUDE_RANGE = 30;
/** A shorter trip has its distance axis in meters or feet. */
const MIN_LARGE_UNIT_DISTANCE_M = 800;

interface TrackChartProps {
  kind: 'speed' | 'elevation';
  series: ChartSeries;
  profile: TrackProfile;
  cursor: TrackCursor;
  width: number;
}

function getSpeedRange(_min: number, max: number): [number, number] {
  return [0, Math.max(max, 1)];
}

function getAltitudeRange(min: number, max: number): [number, number] {
  const padding = Math.max(0, MIN_ALTITUDE_RANGE - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Speed or elevation over distance. */
export const TrackChart = memo(function TrackChart({
  kind,
  series,
  profile,
  cursor,
  width,
}: TrackChartProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatLength, formatSpeed} = useFormatter();
  const [speedUnit] = useSetting('speedUnit');
  const lengthUnit = getLengthUnit(speedUnit);
  const distanceUnit =
    profile.distanceM < MIN_LARGE_UNIT_DISTANCE_M
      ? lengthUnit
      : getDistanceUnit(speedUnit);

  const {title, color, formatValue, valueAxis} = {
    speed: {
      title: t('common.statistics.speed'),
      color: colors.accent,
      formatValue: formatSpeed,
      valueAxis: {factor: SPEED_FACTORS[speedUnit], getRange: getSpeedRange},
    },
    elevation: {
      title: t('tripDetail.chart.elevation'),
      color: colors.elevation,
      formatValue: formatLength,
      valueAxis: {
        factor: 1 / METERS_PER_UNIT[lengthUnit],
        getRange: getAltitudeRange,
      },
    },
  }[kind];
  const layout = buildChartLayout({
    series,
    valueAxis,
    trackDistanceM: profile.distanceM,
    distanceUnitM: METERS_PER_UNIT[distanceUnit],
    width,
  });

  const plotProps = {layout, color, width};
  return (
    <ChartFrame
      title={title}
      series={series}
      formatValue={formatValue}
      profile={profile}
      cursor={cursor}>
      <View>
        <ChartPlot
          distanceUnitLabel={t(`common.units.${distanceUnit}`)}
          {...plotProps}
        />
        <ChartCursor profile={profile} cursor={cursor} {...plotProps} />
      </View>
    </ChartFrame>
  );
});
