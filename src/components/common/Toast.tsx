import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {BUTTON_HEIGHT, CARD_SHADOW, CONTROL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ToastProps {
  message: string;
  action?: {label: string; onPress: () => void};
}

export function Toast({message, action}: ToastProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn}
      role="status"
      style={[
        styles.toast,
        {backgroundColor: colors.banner, borderColor: colors.onDarkHighlight},
      ]}>
      <AppText variant="bodyStrong" color="onDark" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <AppText variant="headline" color="onDarkAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: {flex: 1, paddingHorizontal: 16, paddingVertical: 12},
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
});
