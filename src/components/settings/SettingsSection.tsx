import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          variant="label"
          color="textMuted"
          role="heading"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6, marginBottom: 6},
  title: {marginLeft: 4},
  card: {paddingVertical: 0},
  // Shifting the rows up clips the divider above the first one.
  clip: {overflow: 'hidden'},
  rows: {marginTop: -1},
});
