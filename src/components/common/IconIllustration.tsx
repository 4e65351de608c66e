import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';

/** A large icon on a disc, for a `MessageView`. */
export function IconIllustration({
  icon: Icon,
}: {
  icon: LucideIcon;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.disc, {backgroundColor: colors.accentSurface}]}>
      <Icon size={48} strokeWidth={1.5} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {padding: 32, borderRadius: PILL_RADIUS},
});
