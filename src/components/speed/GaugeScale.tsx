import {range as createRange} from 'd3-array';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {FONTS} from '../../theme/typography';
import {useColors} from '../../theme/useColors';
import {buildTickPath, getPolarPoint} from '../common/polarGeometry';
import {
  GAUGE_ARC_PATH,
  GAUGE_STROKE_WIDTH,
  GAUGE_VIEW_BOX,
  getGaugeAngleDeg,
} from './gaugeGeometry';

const MAJOR_FRACTIONS = createRange(7).map(index => index / 6);
const MINOR_FRACTIONS = createRange(31).map(index => index / 30);
const MAJOR_TICK_PATH = buildTickPath(
  MAJOR_FRACTIONS.map(getGaugeAngleDeg),
  130,
  140,
);
const MINOR_TICK_PATH = buildTickPath(
  MINOR_FRACTIONS.map(getGaugeAngleDeg),
  135,
  140,
);
const LABEL_RADIUS = 113;

interface GaugeScaleProps {
  size: number;
  range: number;
}

export const GaugeScale = memo(function GaugeScale({
  size,
  range,
}: GaugeScaleProps): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={GAUGE_VIEW_BOX}
      style={StyleSheet.absoluteFill}
      aria-hidden>
      <Path
        d={GAUGE_ARC_PATH}
        fill="none"
        stroke={colors.onDarkShade}
        strokeWidth={GAUGE_STROKE_WIDTH}
        strokeLinecap="round"
      />
      <Path
        d={MINOR_TICK_PATH}
        stroke={colors.onDarkLine}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d={MAJOR_TICK_PATH}
        stroke={colors.onDark}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      {MAJOR_FRACTIONS.map(fraction => {
        const {x, y} = getPolarPoint(LABEL_RADIUS, getGaugeAngleDeg(fraction));
        return (
          <Text
            key={fraction}
            x={x}
            y={y + 5}
            fill={colors.onDarkMuted}
            fontFamily={FONTS.bold}
            fontSize={14}
            textAnchor="middle">
            {Math.round(fraction * range)}
          </Text>
        );
      })}
    </Svg>
  );
});
