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
      <View style={styles.body}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.15" stopColor={colors[`${gradient}Top`]} />
              <Stop offset="1" stopColor={colors[`${gradient}Bottom`]} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Svg
        width="100%"
        height={curveDepth}
        viewBox="0 0 100 22"
        preserveAspectRatio="none"
        style={styles.curve}>
        <Path
          d="M0 0 V1 Q50 42 100 1 V0 Z"
          fill={colors[`${gradient}Bottom`]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  body: {flex: 1},
  // The overlap hides the antialiased seam between the two parts.
  curve: {marginTop: -1},
});
