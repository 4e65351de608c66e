import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

interface TripFigureProps {
  icon: LucideIcon;
  text: string;
}

export function TripFigure({icon: Icon, text}: TripFigureProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.figure}>
      <Icon size={16} color={colors.accent} />
      <AppText variant="captionStrong">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
