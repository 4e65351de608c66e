import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getTripNameLength, MAX_TRIP_NAME_LENGTH} from '../../domain/tripName';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsSettled} from '../../hooks/useIsSettled';
import {BUTTON_HEIGHT, CONTROL_RADIUS} from '../../theme/metrics';
import {MAX_FONT_SCALES, TEXT_STYLES} from '../../theme/typography';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

interface TripNameFieldProps {
  name: string;
  errorText: string | null;
  onChange: (name: string) => void;
  /** Receives the field's own text, which can be newer than `name`. */
  onSubmit: (name: string) => void;
}

export function TripNameField({
  name,
  errorText,
  onChange,
  onSubmit,
}: TripNameFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  // The input is uncontrolled: props reach a portal one render late, which would move the caret.
  const [initialName] = useState(name);
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const hasSheetOpened = useIsSettled(true);

  // The sheet makes room for the keyboard from its resting position, so it must arrive first.
  useEffect(() => {
    if (hasSheetOpened) {
      inputRef.current?.focus();
    }
  }, [hasSheetOpened]);

  useAnnouncement(errorText);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textMuted">
          {t('tripDetail.rename.label')}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t('tripDetail.rename.counter', {
            length: getTripNameLength(name),
            maxLength: MAX_TRIP_NAME_LENGTH,
          })}
        </AppText>
      </View>
      <BottomSheetTextInput
        ref={inputRef}
        aria-label={t('tripDetail.rename.label')}
        defaultValue={initialName}
        selectTextOnFocus
        clearButtonMode="while-editing"
        returnKeyType="done"
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        selectionColor={colors.accent}
        onChangeText={onChange}
        onSubmitEditing={({nativeEvent}) => onSubmit(nativeEvent.text)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: errorText ? colors.error : colors.accent,
          },
        ]}
      />
      {errorText && (
        <AppText role="alert" variant="caption" color="error">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingBottom: 6},
  labelRow: {flexDirection: 'row', justifyContent: 'space-between'},
  input: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
    paddingHorizontal: 14,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
