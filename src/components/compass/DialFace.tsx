import {range} from 'd3-array';
import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';
import {buildTickPath} from '../common/polarGeometry';
import {
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
  TICK_INNER_RADIUS,
  TICK_OUTER_RADIUS,
} from './dialGeometry';

const FINE_TICK_PATH = buildTickPath(range(0, 360, 2), 136, TICK_OUTER_RADIUS);
const MINOR_TICK_PATH = buildTickPath(
  range(10, 360, 10),
  132,
  TICK_OUTER_RADIUS,
);
const MAJOR_TICK_PATH = buildTickPath(
  range(30, 360, 30),
  TICK_INNER_RADIUS,
  TICK_OUTER_RADIUS,
);
const NORTH_MARKER_PATH = 'M0 -148 L9 -125 H-9 Z';

export function DialFace(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle r={DIAL_RADIUS} fill={colors.onDarkShade} />
      <Circle
        r={79}
        fill={colors.onDarkHighlight}
        stroke={colors.onDarkLine}
        strokeWidth={0.6}
      />
      <Path d={FINE_TICK_PATH} stroke={colors.onDarkLine} strokeWidth={1.1} />
      <Path d={MINOR_TICK_PATH} stroke={colors.onDarkMuted} strokeWidth={1.3} />
      <Path
        d={MAJOR_TICK_PATH}
        stroke={colors.onDark}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path d={NORTH_MARKER_PATH} fill={colors.marker} />
    </Svg>
  );
}
