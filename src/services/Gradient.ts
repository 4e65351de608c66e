import type {StyleProp, ViewStyle} from 'react-native';

/** A view without children, filled from left to right with evenly spaced `colors`. */
export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}
