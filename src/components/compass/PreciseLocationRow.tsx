import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../redux/hooks';
import {openSystemSettings} from '../../redux/thunks/deviceThunks';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {IconBadge} from '../common/IconBadge';
import {Touchable} from '../common/Touchable';

export function PreciseLocationRow(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      label={t('common.preciseLocationOff')}
      accessibilityHint={t('compass.preciseLocationHint')}
      onPress={() => dispatch(openSystemSettings())}
      style={styles.row}>
      <IconBadge icon={LocateOff} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('common.preciseLocationOff')}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('compass.preciseLocationHint')}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1},
});
