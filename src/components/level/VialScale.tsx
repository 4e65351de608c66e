import {range} from 'd3-array';
import {Fragment, type ReactElement} from 'react';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {FONTS} from '../../theme/typography';
import {useColors} from '../../theme/useColors';
import {buildTickPath, getPolarPoint} from '../common/polarGeometry';
import {
  convertTiltToRadius,
  TARGET_RADIUS,
  VIAL_RADIUS,
  VIAL_SIZE,
} from './vialGeometry';

const VIEW_BOX = `${-VIAL_SIZE / 2} ${-VIAL_SIZE / 2} ${VIAL_SIZE} ${VIAL_SIZE}`;
const RING_TILTS_DEG = [10, 20];
const CROSSHAIR_PATH = buildTickPath(range(0, 360, 90), 0, VIAL_RADIUS);
const TICK_PATH = buildTickPath(range(0, 360, 10), 153, VIAL_RADIUS);

export function VialScale({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Circle
        r={VIAL_RADIUS}
        fill={colors.onDarkShade}
        stroke={colors.onDarkLine}
        strokeWidth={2}
      />
      <Path d={CROSSHAIR_PATH} stroke={colors.onDarkLine} />
      <Path d={TICK_PATH} stroke={colors.onDarkLine} strokeWidth={1.5} />
      {RING_TILTS_DEG.map(tiltDeg => {
        const radius = convertTiltToRadius(tiltDeg);
        const {x, y} = getPolarPoint(radius + 14, 45);
        return (
          <Fragment key={tiltDeg}>
            <Circle
              r={radius}
              fill="none"
              stroke={colors.onDarkLine}
              strokeWidth={0.6}
            />
            <Text
              x={x}
              y={y + 4}
              fill={colors.onDarkMuted}
              fontFamily={FONTS.bold}
              fontSize={13}
              textAnchor="middle">
              {`${tiltDeg}°`}
            </Text>
          </Fragment>
        );
      })}
      <Circle
        r={TARGET_RADIUS}
        fill="none"
        stroke={colors.onDark}
        strokeWidth={3}
      />
    </Svg>
  );
}
