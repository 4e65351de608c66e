import {memo, useId, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useColors} from '../../theme/useColors';
import {AnimatedPath} from '../common/AnimatedPath';
import {buildTickPath, getPolarPoint} from '../common/polarGeometry';
import {
  GAUGE_ARC_LENGTH,
  GAUGE_ARC_PATH,
  GAUGE_RADIUS,
  GAUGE_STROKE_WIDTH,
  GAUGE_VIEW_BOX,
  getGaugeAngleDeg,
} from './gaugeGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Just under the interval between fixes, so that the arc moves continuously.
const SWEEP_DURATION_MS = 900;

/** Each fraction is a position on the scale, from 0 to 1. */
interface GaugeArcProps {
  size: number;
  speedFraction: number | null;
  topSpeedFraction: number | null;
  limitFraction: number | null;
  isOverLimit: boolean;
}

export const GaugeArc = memo(function GaugeArc({
  size,
  speedFraction,
  topSpeedFraction,
  limitFraction,
  isOverLimit,
}: GaugeArcProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const isVisible = useIsScreenVisible('Speed');
  const fraction = useDerivedValue(() =>
    withTiming(speedFraction ?? 0, {
      duration: isVisible ? SWEEP_DURATION_MS : 0,
      easing: Easing.out(Easing.quad),
    }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: GAUGE_ARC_LENGTH * (1 - fraction.value),
  }));
  const knobProps = useAnimatedProps(() => {
    const {x, y} = getPolarPoint(
      GAUGE_RADIUS,
      getGaugeAngleDeg(fraction.value),
    );
    return {cx: x, cy: y};
  });
  const opacity = speedFraction === null ? 0 : 1;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={GAUGE_VIEW_BOX}
      style={StyleSheet.absoluteFill}
      aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={-GAUGE_RADIUS}
          y1={0}
          x2={GAUGE_RADIUS}
          y2={0}>
          <Stop offset="0.1" stopColor={colors.onDarkAccent} />
          <Stop offset="0.7" stopColor={colors.gaugeEnd} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        d={GAUGE_ARC_PATH}
        fill="none"
        opacity={opacity}
        stroke={isOverLimit ? colors.marker : `url(#${gradientId})`}
        strokeWidth={GAUGE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[GAUGE_ARC_LENGTH, 2 * GAUGE_ARC_LENGTH]}
        animatedProps={arcProps}
      />
      {limitFraction !== null && limitFraction < 1 && (
        <Path
          d={buildTickPath(
            [getGaugeAngleDeg(limitFraction)],
            GAUGE_RADIUS - 10,
            GAUGE_RADIUS + 10,
          )}
          stroke={isOverLimit ? colors.onDark : colors.recording}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      {topSpeedFraction !== null && topSpeedFraction > 0 && (
        <Path
          d="M0 -168 L-6 -179 H6 Z"
          fill={colors.marker}
          transform={`rotate(${getGaugeAngleDeg(topSpeedFraction)})`}
        />
      )}
      <AnimatedCircle
        r={11}
        fill={colors.onDark}
        opacity={opacity}
        animatedProps={knobProps}
      />
    </Svg>
  );
});
