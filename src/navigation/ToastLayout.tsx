import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MessageToast} from '../components/common/MessageToast';
import {UndoDeleteToast} from '../components/trips/UndoDeleteToast';
import {SCREEN_MARGIN} from '../theme/metrics';

interface ToastLayoutProps {
  hasTabBar: boolean;
  children: ReactNode;
}

/** Wraps a screen, and shows the toasts at its bottom while it is focused. */
export function ToastLayout({
  hasTabBar,
  children,
}: ToastLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={styles.screen}>
      {children}
      {isFocused && (
        <View style={[styles.toasts, {bottom}]}>
          <MessageToast />
          <UndoDeleteToast />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  toasts: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    marginBottom: 12,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
