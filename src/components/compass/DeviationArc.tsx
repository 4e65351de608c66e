import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAnimatedProps, type SharedValue} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {convertMagneticBearing, getTurnDeg} from '../../domain/heading';
import {useHeadingSelector, type HeadingStore} from '../../hooks/useHeading';
import {useColors} from '../../theme/useColors';
import {AnimatedPath} from '../common/AnimatedPath';
import {getPolarPoint} from '../common/polarGeometry';
import {DIAL_RADIUS, DIAL_VIEW_BOX} from './dialGeometry';

const ARC_WIDTH = 28;
const ARC_RADIUS = DIAL_RADIUS - ARC_WIDTH / 2;

interface DeviationArcProps {
  headingStore: HeadingStore;
  lockBearingDeg: number;
  rotationDeg: SharedValue<number>;
}

/** Marks the locked bearing, and fills the rim from the pointer to it. */
export function DeviationArc({
  headingStore,
  lockBearingDeg,
  rotationDeg,
}: DeviationArcProps): ReactElement {
  const colors = useColors();
  const bearingDeg =
    useHeadingSelector(headingStore, heading =>
      convertMagneticBearing(lockBearingDeg, heading),
    ) ?? lockBearingDeg;
  const arcProps = useAnimatedProps(() => {
    const turnDeg = getTurnDeg(rotationDeg.value, bearingDeg);
    const {x, y} = getPolarPoint(ARC_RADIUS, turnDeg);
    const sweepFlag = turnDeg > 0 ? 1 : 0;
    return {
      d: `M0 ${-ARC_RADIUS} A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${sweepFlag} ${x.toFixed(2)} ${y.toFixed(2)}`,
    };
  });
  const markProps = useAnimatedProps(() => {
    const angleDeg = bearingDeg - rotationDeg.value;
    const inner = getPolarPoint(119, angleDeg);
    const outer = getPolarPoint(148, angleDeg);
    return {
      d: `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)} L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`,
    };
  });

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={DIAL_VIEW_BOX}
      style={StyleSheet.absoluteFill}>
      <AnimatedPath
        fill="none"
        stroke={colors.onDarkAccent}
        strokeOpacity={0.45}
        strokeWidth={ARC_WIDTH}
        animatedProps={arcProps}
      />
      <AnimatedPath
        stroke={colors.onDarkAccent}
        strokeWidth={4}
        strokeLinecap="round"
        animatedProps={markProps}
      />
    </Svg>
  );
}
