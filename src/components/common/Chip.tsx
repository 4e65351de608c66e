import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ChipProps {
  text: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** What VoiceOver reads for a chip with `onPress`, when `text` is not enough. */
  label?: string;
  /** Makes a chip with `onPress` a switch. */
  isChecked?: boolean;
}

/** A pill on the header gradient. */
export function Chip({
  text,
  leading,
  trailing,
  onPress,
  label = text,
  isChecked,
}: ChipProps): ReactElement {
  const colors = useColors();
  const pill = (
    <View style={[styles.pill, {backgroundColor: colors.onDarkShade}]}>
      {leading}
      <AppText
        variant="captionStrong"
        color="onDark"
        maxFontSizeMultiplier={1.3}
        style={styles.text}>
        {text}
      </AppText>
      {trailing}
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      label={label}
      onPress={() => onPress()}
      style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    minHeight: 36,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: {flexShrink: 1},
});
