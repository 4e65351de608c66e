import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';

export const SHEET_HANDLE_HEIGHT = 24;

/** Replaces bottom-sheet's own handle, which is a VoiceOver element with an English label. */
export function SheetGrabber(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.bar, {backgroundColor: colors.border}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {height: SHEET_HANDLE_HEIGHT, paddingTop: 8, alignItems: 'center'},
  bar: {width: 36, height: 5, borderRadius: 3},
});
