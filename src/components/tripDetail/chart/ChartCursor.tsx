import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type {TrackProfile} from '../../../domain/route/trackProfile';
import type {TrackCursor} from '../../../hooks/useTrackCursor';
import {useColors} from '../../../theme/useColors';
import {
  PLOT_BOTTOM,
  PLOT_TOP,
  VALUE_AXIS_WIDTH,
  type ChartLayout,
} from './chartLayout';
import {getDistanceAtIndexM, getIndexAtDistance} from './cursorPosition';

const DOT_SIZE = 14;
/** A finger cannot hit the peak exactly, so the cursor snaps to it from this near. */
const PEAK_SNAP_DISTANCE = 3;
// Below the sheet's threshold, so that a horizontal drag is the chart's before the sheet can claim it.
const DRAG_START_DISTANCE = 5;
const DRAG_CANCEL_DISTANCE = 8;

interface ChartCursorProps {
  layout: ChartLayout;
  profile: TrackProfile;
  cursor: TrackCursor;
  color: string;
  width: number;
}

/** Covers a chart, draws the cursor on it, and moves the cursor with a tap or a horizontal drag. */
export function ChartCursor({
  layout: {xs, ys, peak},
  profile,
  cursor: {sampleIndex, isDragging},
  color,
  width,
}: ChartCursorProps): ReactElement {
  const colors = useColors();
  const metersPerPoint = profile.distanceM / (width - VALUE_AXIS_WIDTH);

  const gesture = useMemo(() => {
    function moveCursor({x}: {x: number}): void {
      'worklet';
      const snappedX = Math.abs(x - peak.x) <= PEAK_SNAP_DISTANCE ? peak.x : x;
      sampleIndex.value = getIndexAtDistance(
        profile,
        (snappedX - VALUE_AXIS_WIDTH) * metersPerPoint,
      );
    }

    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
      .failOffsetY([-DRAG_CANCEL_DISTANCE, DRAG_CANCEL_DISTANCE])
      .onStart(event => {
        isDragging.value = true;
        moveCursor(event);
      })
      .onUpdate(moveCursor)
      .onFinalize(() => {
        isDragging.value = false;
      });
    const tap = Gesture.Tap()
      .maxDistance(DRAG_START_DISTANCE)
      .onStart(moveCursor);
    return Gesture.Race(drag, tap);
  }, [isDragging, metersPerPoint, peak, profile, sampleIndex]);

  const cursorX = useDerivedValue(
    () =>
      VALUE_AXIS_WIDTH +
      getDistanceAtIndexM(profile, sampleIndex.value ?? 0) / metersPerPoint,
  );
  const cursorStyle = useAnimatedStyle(() => ({
    opacity: sampleIndex.value === null ? 0 : 1,
    transform: [{translateX: cursorX.value}],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{translateY: interpolate(cursorX.value, xs, ys, 'clamp')}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          testID="chart-cursor"
          style={[styles.cursor, cursorStyle]}>
          <View style={[styles.line, {backgroundColor: colors.text}]} />
          <Animated.View
            style={[
              styles.dot,
              {backgroundColor: color, borderColor: colors.surface},
              dotStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {left: -DOT_SIZE / 2, width: DOT_SIZE, alignItems: 'center'},
  line: {
    marginTop: PLOT_TOP / 2,
    width: 1.5,
    height: PLOT_BOTTOM - PLOT_TOP / 2,
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
