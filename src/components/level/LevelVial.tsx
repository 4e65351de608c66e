import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {LevelStore} from '../../hooks/useLevel';
import {SENSOR_SPRING} from '../common/sensorSpring';
import {Bubble} from './Bubble';
import {BUBBLE_RADIUS, getBubbleOffset, VIAL_SIZE} from './vialGeometry';
import {VialScale} from './VialScale';

interface LevelVialProps {
  size: number;
  levelStore: LevelStore;
}

export function LevelVial({size, levelStore}: LevelVialProps): ReactElement {
  const scale = size / VIAL_SIZE;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.value * scale},
      {translateY: offsetY.value * scale},
    ],
  }));

  useEffect(
    () =>
      levelStore.subscribe(() => {
        const reading = levelStore.getSample();
        if (reading) {
          const {x, y} = getBubbleOffset(reading.tilt);
          offsetX.value = withSpring(x, SENSOR_SPRING);
          offsetY.value = withSpring(y, SENSOR_SPRING);
        }
      }),
    [levelStore, offsetX, offsetY],
  );

  return (
    <View style={styles.vial}>
      <VialScale size={size} />
      <Animated.View style={[styles.bubble, bubbleStyle]}>
        <Bubble diameter={2 * BUBBLE_RADIUS * scale} levelStore={levelStore} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  vial: {alignItems: 'center', justifyContent: 'center'},
  bubble: {position: 'absolute'},
});
