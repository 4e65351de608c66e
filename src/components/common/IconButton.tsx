import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE, PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  /** Draws a disc behind the icon. */
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'onDark',
  fill,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.target}>
      <View style={[styles.disc, fill && {backgroundColor: colors[fill]}]}>
        <Icon size={fill ? 18 : 24} color={colors[color]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4},
  disc: {
    flex: 1,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
