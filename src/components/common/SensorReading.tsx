import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';

interface SensorReadingProps {
  icon: LucideIcon;
  label: string;
  text: string;
}

export function SensorReading({
  icon: Icon,
  label,
  text,
}: SensorReadingProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={styles.reading}>
      <Icon size={24} color={colors.onDark} />
      <View style={styles.text}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.2}
          color="onDarkMuted">
          {label}
        </AppText>
        <AppText
          variant="headline"
          color="onDark"
          maxFontSizeMultiplier={1.2}
          style={styles.value}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flexShrink: 1},
  value: {fontSize: 19},
});
