import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.line, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  line: {height: 1},
});
