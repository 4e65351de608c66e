import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../hooks/useFormatter';
import {useSetting} from '../../hooks/useSetting';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

export function OverLimitLabel(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [limitMps] = useSetting('speedLimitMps');
  const limit = useFormatter().formatSpeed(limitMps).value;
  const text = t('speed.overLimit', {limit});
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.pill, {backgroundColor: colors.marker}]}>
      <TriangleAlert size={14} strokeWidth={2.5} color={colors.banner} />
      <AppText
        variant="captionStrong"
        color="banner"
        maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 10,
    paddingVertical: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
