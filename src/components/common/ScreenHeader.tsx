import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_CURVE_DEPTH, SCREEN_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {CurvedBackground} from './CurvedBackground';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  description: string;
  icon?: LucideIcon;
  onBack?: () => void;
  accessory?: ReactNode;
  /** Lets the next view scroll beneath the curve. That view needs `HEADER_CURVE_DEPTH` of top padding. */
  isOverContent?: boolean;
}

export function ScreenHeader({
  title,
  description,
  icon: Icon,
  onBack,
  accessory,
  isOverContent,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isOverContent && styles.overContent,
        {paddingTop: insets.top + 4},
      ]}>
      <CurvedBackground curveDepth={HEADER_CURVE_DEPTH} />
      {onBack && (
        <View style={styles.back}>
          <IconButton
            label={t('common.back')}
            icon={ChevronLeft}
            onPress={onBack}
          />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          {Icon && <Icon size={26} color={colors.onDark} />}
          <AppText
            variant="title"
            color="onDark"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.text}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" color="onDark" maxFontSizeMultiplier={1.4}>
          {description}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  overContent: {marginBottom: -HEADER_CURVE_DEPTH, zIndex: 1},
  back: {marginLeft: -12, marginRight: -8},
  text: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
