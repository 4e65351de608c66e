import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  action?: ButtonProps;
}

/** An empty or error state, centered in the free space. */
export function MessageView({
  illustration,
  title,
  description,
  action,
}: MessageViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="subtitle" align="center" role="heading">
        {title}
      </AppText>
      {description && (
        <AppText color="textMuted" align="center">
          {description}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    gap: 8,
  },
  illustration: {marginBottom: 8},
  action: {minWidth: 212, marginTop: 12, paddingHorizontal: 24},
});
