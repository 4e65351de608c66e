import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportFailure} from '../../redux/slices/gpxTransferSlice';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

export function ImportFailureRow({
  fileName,
  code,
  lineNumber,
}: ImportFailure): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="alert"
      style={[styles.row, {backgroundColor: colors.warningSurface}]}>
      <FileX size={22} color={colors.warning} />
      <View style={styles.text}>
        <AppText
          variant="captionStrong"
          color="warning"
          numberOfLines={1}
          ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption" color="warning">
          {t(`gpx.import.errors.${code}`, {lineNumber})}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    marginBottom: 4,
    borderRadius: CONTROL_RADIUS,
  },
  text: {flex: 1, gap: 2},
});
