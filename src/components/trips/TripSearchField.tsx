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
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surface,
    outlineColor: isFocused ? colors.accent : colors.border,
  };

  return (
    <View style={styles.field}>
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
        style={[styles.input, inputColors]}
      />
      <View style={styles.icon}>
        <Search size={20} color={colors.textMuted} />
      </View>
      {text !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label={t('trips.clearSearch')}
            icon={CircleX}
            color="textMuted"
            fill="surface"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 8,
    justifyContent: 'center',
  },
  // No `lineHeight`: iOS draws a single-line input's text too low with one.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    outlineStyle: 'solid',
    outlineWidth: 1,
    fontFamily: FONTS.semiBold,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  icon: {position: 'absolute', left: 14, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
});
