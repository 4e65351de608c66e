import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {CARD_RADIUS, CARD_SHADOW} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, padding: 16, boxShadow: CARD_SHADOW},
});
