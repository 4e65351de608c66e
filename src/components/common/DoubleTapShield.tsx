import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsSettled} from '../../hooks/useIsSettled';

/**
 * Covers its earlier siblings for a moment after mounting and after each change of `mode`, so that
 * controls which appear under the finger do not take the second tap of a double tap.
 */
export function DoubleTapShield({
  mode,
}: {
  mode: string | boolean;
}): ReactElement | null {
  const isSettled = useIsSettled(mode);
  return isSettled ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
