import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

export type GradientName = 'header' | 'level' | 'alert';

interface CurvedBackgroundProps {
  /** How far the middle of the lower edge lies below its corners. */
  curveDepth: number;
  gradient?: GradientName;
}

/** Fills its parent with a vertical gradient that has a curved lower edge. */
export function CurvedBackground({
  curveDepth,
  gradient = 'header',
}: CurvedBackgroundProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.15" stopColor={colors[`${gradient}Top`]} />
            <Stop offset="1" stopColor={colors[`${gradient}Bottom`]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={curveDepth}
        viewBox="0 0 100 21"
        preserveAspectRatio="none"
        style={styles.corners}>
        <Path d="M0 0 Q50 40 100 0 V21 H0 Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  // The overhang hides the gradient's antialiased last row.
  corners: {position: 'absolute', bottom: -1},
});
