import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../services/Gradient';

const LEFT_EDGE = {x: 0, y: 0.5};
const RIGHT_EDGE = {x: 1, y: 0.5};

/** The library runs through Fabric's interop layer, so a plain `View` takes `style` and clips the corners. */
export function NativeGradient({colors, style}: GradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={[...colors]}
        start={LEFT_EDGE}
        end={RIGHT_EDGE}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
