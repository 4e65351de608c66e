import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {SettingRow} from './SettingRow';

interface LinkRowProps {
  title: string;
  value?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function LinkRow({
  title,
  value,
  icon: Icon = ChevronRight,
  onPress,
}: LinkRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={value ? `${title}: ${value}` : title}
      onPress={() => onPress()}>
      <SettingRow title={title}>
        <View style={styles.value}>
          <AppText color="textMuted">{value}</AppText>
          <Icon size={20} color={colors.textMuted} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
