import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_SHADOW} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';

/** Replaces bottom-sheet's own background, which is a VoiceOver element with an English label. */
export function SheetBackground(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.background, {backgroundColor: colors.surface}]} />
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    boxShadow: CARD_SHADOW,
    pointerEvents: 'none',
  },
});
