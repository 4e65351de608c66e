import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {getPolarPoint} from '../common/polarGeometry';

interface DialItemProps {
  bearingDeg: number;
  /** In points from the center of the parent, which centers its children. */
  radius: number;
  rotationDeg: SharedValue<number>;
  children: ReactNode;
}

/** Moves with the dial and stays upright. */
export function DialItem({
  bearingDeg,
  radius,
  rotationDeg,
  children,
}: DialItemProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = getPolarPoint(radius, bearingDeg - rotationDeg.value);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <Animated.View aria-hidden style={[styles.item, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
});
