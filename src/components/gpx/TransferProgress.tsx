import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {IconBadge} from '../common/IconBadge';
import {ProgressBar} from '../common/ProgressBar';

interface TransferProgressProps {
  fileName: string;
  percent: number;
}

export function TransferProgress({
  fileName,
  percent,
}: TransferProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={fileName}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={styles.row}>
        <IconBadge icon={FileText} />
        <AppText
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}>
          {fileName}
        </AppText>
        <AppText variant="headline" color="accent">
          {t('gpx.percent', {percent})}
        </AppText>
      </View>
      <ProgressBar percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 12, paddingBottom: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  fileName: {flex: 1},
});
