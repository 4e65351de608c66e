import {range} from 'd3-array';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Polygon} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

const LOOP_DURATION_MS = 2400;

/** `progress` runs from 0 to 1 over one loop. */
function getCurvePoint(progress: number): [x: number, y: number] {
  'worklet';
  const angleRad = 2 * Math.PI * progress;
  return [15 * Math.cos(angleRad), 7 * Math.sin(2 * angleRad)];
}

const CURVE_POINTS = range(0, 1, 1 / 64)
  .flatMap(getCurvePoint)
  .map(coordinate => coordinate.toFixed(2))
  .join(' ');

/** Shows the calibration movement as a dot that travels a figure 8. */
export function FigureEight(): ReactElement {
  const colors = useColors();
  const progress = useSharedValue(0);
  const dotStyle = useAnimatedStyle(() => {
    const [translateX, translateY] = getCurvePoint(progress.value);
    return {transform: [{translateX}, {translateY}]};
  });

  useEffect(() => {
    progress.value = withRepeat(
      withTiming(1, {duration: LOOP_DURATION_MS, easing: Easing.linear}),
      -1,
    );
    return () => cancelAnimation(progress);
  }, [progress]);

  return (
    <View style={styles.figure}>
      <Svg width={36} height={20} viewBox="-18 -10 36 20">
        <Polygon
          points={CURVE_POINTS}
          fill="none"
          stroke={colors.warning}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View
        style={[
          styles.dot,
          {backgroundColor: colors.warning, borderColor: colors.warningSurface},
          dotStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'center', justifyContent: 'center'},
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1,
  },
});
