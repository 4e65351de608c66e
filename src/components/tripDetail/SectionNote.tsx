import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

/** Explains why a chart is absent. */
export function SectionNote({text}: {text: string}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.note, {backgroundColor: colors.background}]}>
      <Info size={18} color={colors.textMuted} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    borderRadius: CONTROL_RADIUS,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: {flex: 1},
});
