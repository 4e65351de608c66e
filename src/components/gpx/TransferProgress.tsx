import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {IconBadge} from '../common/IconBadge';

interface TransferProgressProps {
  fileName: string;
  percent: number;
}

export function TransferProgress({
  fileName,
  percent,
}: TransferProgressProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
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
      <View style={[styles.track, {backgroundColor: colors.border}]}>
        <View
          style={[
            styles.fill,
            {width: `${percent}%`, backgroundColor: colors.accent},
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 12, paddingBottom: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  fileName: {flex: 1},
  track: {height: 8, borderRadius: PILL_RADIUS, overflow: 'hidden'},
  fill: {flex: 1, borderRadius: PILL_RADIUS},
});
