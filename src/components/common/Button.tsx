import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {BUTTON_HEIGHT, CONTROL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill?: ColorName; content: ColorName}
> = {
  primary: {fill: 'button', content: 'onDark'},
  secondary: {fill: 'accentSurface', content: 'accent'},
  destructive: {fill: 'destructive', content: 'onDark'},
  plain: {content: 'accent'},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, fill && {backgroundColor: colors[fill]}, style]}>
      {Icon && <Icon size={20} color={colors[content]} />}
      <AppText
        variant="headline"
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1},
});
