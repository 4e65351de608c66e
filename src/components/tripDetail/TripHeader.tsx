import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGoBack} from '../../hooks/useGoBack';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

/** A longer title would wrap at the larger size. */
const MAX_LARGE_TITLE_LENGTH = 20;
// The header shares the screen with a map and a sheet, so its text grows less than elsewhere.
const MAX_FONT_SCALE = 1.15;

interface TripHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TripHeader({
  title,
  subtitle,
  actions,
}: TripHeaderProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors.headerTop}}>
      <View style={styles.row}>
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          onPress={goBack}
        />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={
              title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'subtitle'
            }
            color="onDark"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="onDark"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 55,
    paddingHorizontal: 8,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, paddingHorizontal: 2},
});
