import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY} from '../../theme/metrics';

interface TouchableProps extends PressableProps {
  /** What VoiceOver reads. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: 0.45},
});
