import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';

export function IconBadge({icon: Icon}: {icon: LucideIcon}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors.accentSurface}]}>
      <Icon size={20} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
