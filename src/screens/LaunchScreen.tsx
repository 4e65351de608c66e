import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../components/common/Logo';
import {useColors} from '../theme/useColors';

/** Matches the native launch screen, so that the handover is invisible. */
export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, {backgroundColor: colors.headerTop}]}>
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
