import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {SheetBackground} from '../common/SheetBackground';
import {SHEET_HANDLE_HEIGHT} from '../common/SheetGrabber';
import {SheetHandle} from './SheetHandle';

/** The map that stays visible at the sheet's highest position, so that the marker can be followed. */
const MAP_STRIP_HEIGHT = 140;
const MIN_SNAP_POINT_GAP = 24;
// The heights at the default text size. They prevent a jump when the measured ones arrive.
const ESTIMATED_SUMMARY_HEIGHT = 61;
const ESTIMATED_MAIN_SECTION_HEIGHT = 218;
// The sheet takes only vertical drags, and leaves horizontal ones to the charts.
const DRAG_THRESHOLD: [number, number] = [-8, 8];

interface StatisticsSheetProps {
  containerHeight: number;
  /** Receives the position of the sheet's top edge. */
  animatedTop: SharedValue<number>;
  /** Visible at the lowest position. */
  summary: ReactNode;
  /** Also visible at the middle position, at which the sheet opens. */
  mainSection: ReactNode;
  children: ReactNode;
}

export function StatisticsSheet({
  containerHeight,
  animatedTop,
  summary,
  mainSection,
  children,
}: StatisticsSheetProps): ReactElement {
  const {bottom: bottomInset} = useSafeAreaInsets();
  const [summarySize, onSummaryLayout] = useLayoutSize();
  const [mainSectionSize, onMainSectionLayout] = useLayoutSize();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const animatedIndex = useSharedValue(1);

  const snapPoints = useMemo(() => {
    const summaryHeight =
      SHEET_HANDLE_HEIGHT +
      (summarySize.height || ESTIMATED_SUMMARY_HEIGHT) +
      bottomInset;
    const highest = containerHeight - MAP_STRIP_HEIGHT;
    const middle = Math.min(
      summaryHeight + (mainSectionSize.height || ESTIMATED_MAIN_SECTION_HEIGHT),
      highest - MIN_SNAP_POINT_GAP,
    );
    const lowest = Math.min(summaryHeight, middle - MIN_SNAP_POINT_GAP);
    return [lowest, middle, highest];
  }, [bottomInset, containerHeight, mainSectionSize, summarySize]);

  // At rest, the next section would show beneath the home indicator.
  const mainSectionStyle = useAnimatedStyle(() => ({
    opacity: clamp(4 * animatedIndex.value, 0, 1),
  }));
  const remainderStyle = useAnimatedStyle(() => ({
    opacity: clamp(4 * (animatedIndex.value - 1), 0, 1),
  }));

  /** The handle can lower a sheet whose content is scrolled. */
  function resetScrollPosition(index: number): void {
    if (index < snapPoints.length - 1) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  }

  return (
    <BottomSheet
      index={1}
      snapPoints={snapPoints}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      animatedIndex={animatedIndex}
      animatedPosition={animatedTop}
      onChange={resetScrollPosition}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}>
      <BottomSheetScrollView ref={scrollViewRef}>
        <View style={[styles.content, {paddingBottom: bottomInset}]}>
          <View onLayout={onSummaryLayout} style={styles.summary}>
            {summary}
          </View>
          <Animated.View style={mainSectionStyle}>
            <View onLayout={onMainSectionLayout}>{mainSection}</View>
          </Animated.View>
          <Animated.View style={remainderStyle}>{children}</Animated.View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN},
  summary: {paddingBottom: 12},
});
