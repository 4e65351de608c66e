import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  CONTROL_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
} from '../../theme/metrics';
import {FONTS, MAX_FONT_SCALES, TEXT_STYLES} from '../../theme/typography';
import {useColors} from '../../theme/useColors';
import {IconButton} from '../common/IconButton';

const MAX_SEARCH_LENGTH = 120;

interface TripSearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function TripSearchField({
  text,
  onChangeText,
}: TripSearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const fieldColors = {
    backgroundColor: colors.surface,
    borderColor: isFocused ? colors.accent : colors.border,
  };

  return (
    <View style={[styles.field, fieldColors]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={t('trips.search')}
        placeholder={t('trips.search')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, {color: colors.text}]}
      />
      {text !== '' && (
        <IconButton
          label={t('trips.clearSearch')}
          icon={CircleX}
          color="textMuted"
          fill="surface"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 6,
    paddingLeft: 14,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // No `lineHeight`: iOS draws a single-line input's text too low with one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 8,
    fontFamily: FONTS.semiBold,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
