import {line} from 'd3-shape';
import {useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text,
} from 'react-native-svg';
import {useFormatter} from '../../../hooks/useFormatter';
import {TEXT_STYLES} from '../../../theme/typography';
import {useColors} from '../../../theme/useColors';
import {
  CHART_HEIGHT,
  PLOT_BOTTOM,
  VALUE_AXIS_WIDTH,
  type ChartLayout,
} from './chartLayout';

/** A label nearer than this to the right edge ends there instead of being centered on its tick. */
const LABEL_HALF_WIDTH = 26;
/** Room for the dot of a peak at the end of the trip. */
const PEAK_DOT_OVERHANG = 5;

interface ChartPlotProps {
  layout: ChartLayout;
  color: string;
  distanceUnitLabel: string;
  width: number;
}

/** The part of a chart that the cursor does not change. */
export function ChartPlot({
  layout: {xs, ys, peak, distanceTicks, valueTicks},
  color,
  distanceUnitLabel,
  width,
}: ChartPlotProps): ReactElement {
  const colors = useColors();
  const {formatNumber} = useFormatter();
  const gradientId = useId();
  const {fontFamily, fontSize} = TEXT_STYLES.footnote;
  const labelProps = {fontFamily, fontSize, fill: colors.textMuted};
  const linePath =
    line<number>(
      x => x,
      (_x, index) => ys[index] ?? 0,
    ).digits(1)(xs) ?? '';

  function formatTick(value: number): string {
    return formatNumber(value, Number.isInteger(value) ? 0 : 1);
  }

  return (
    <Svg width={width + PEAK_DOT_OVERHANG} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      {valueTicks.map(({value, position}) => (
        <G key={value}>
          <Line
            x1={VALUE_AXIS_WIDTH}
            x2={width}
            y1={position}
            y2={position}
            stroke={colors.border}
          />
          <Text
            x={VALUE_AXIS_WIDTH - 4}
            y={position + 4}
            textAnchor="end"
            {...labelProps}>
            {formatTick(value)}
          </Text>
        </G>
      ))}
      {distanceTicks.map(({value, position}, index) => {
        const isAtEdge = position > width - LABEL_HALF_WIDTH;
        const label = formatTick(value);
        const isLast = index === distanceTicks.length - 1;
        return (
          <Text
            key={value}
            x={isAtEdge ? width : position}
            y={PLOT_BOTTOM + 16}
            textAnchor={isAtEdge ? 'end' : 'middle'}
            {...labelProps}>
            {isLast ? `${label} ${distanceUnitLabel}` : label}
          </Text>
        );
      })}
      <Path
        d={`${linePath}V${PLOT_BOTTOM}H${xs[0]}Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={peak.x}
        cy={peak.y}
        r={3.5}
        fill={colors.marker}
        stroke={color}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
