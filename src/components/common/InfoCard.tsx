import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import {IconBadge} from './IconBadge';

interface InfoCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  accessory?: ReactNode;
  action?: ButtonProps;
}

export function InfoCard({
  icon,
  title,
  description,
  accessory,
  action,
}: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={icon} />
        <View style={styles.text}>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
        {accessory}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, paddingVertical: 14},
  row: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
  action: {minHeight: 48},
});
