import {useIsFocused} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {CARD_RADIUS, MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface WarningHintProps {
  leading: ReactNode;
  text: string;
  onPress?: () => void;
}

export function WarningHint({
  leading,
  text,
  onPress,
}: WarningHintProps): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? text : null);
  const hint = (
    <View
      role="alert"
      style={[styles.hint, {backgroundColor: colors.warningSurface}]}>
      {leading}
      <AppText variant="caption" color="warning" style={styles.text}>
        {text}
      </AppText>
      {onPress && <ChevronRight size={18} color={colors.warning} />}
    </View>
  );
  if (!onPress) {
    return hint;
  }
  return (
    <Touchable label={text} onPress={() => onPress()}>
      {hint}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1},
});
