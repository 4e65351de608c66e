import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientProps} from '../../src/services/Gradient';

export function SvgGradient({colors, style}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.container, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
