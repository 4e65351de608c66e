import Check from 'lucide-react-native/icons/check';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {Coordinates} from '../../domain/coordinates';
import {formatCoordinates} from '../../domain/format/formatCoordinates';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const CONFIRMATION_DURATION_MS = 4000;

interface CoordinatesReadingProps {
  position: Coordinates;
  isCurrent: boolean;
}

/** The coordinates in the chosen format. A long press copies them. */
export function CoordinatesReading({
  position,
  isCurrent,
}: CoordinatesReadingProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {copyToClipboard, feedback} = useServices();
  const [coordFormat] = useSetting('coordFormat');
  const [isCopied, setIsCopied] = useState(false);
  const text = formatCoordinates(position, coordFormat);

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setIsCopied(false),
      CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  function copyCoordinates(): void {
    copyToClipboard(text);
    feedback.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('compass.position.copied'));
    setIsCopied(true);
  }

  return (
    <Touchable
      label={text}
      onLongPress={copyCoordinates}
      onAccessibilityTap={copyCoordinates}
      accessibilityActions={[{name: 'copy', label: t('compass.position.copy')}]}
      onAccessibilityAction={copyCoordinates}
      style={styles.reading}>
      <AppText variant="subtitle" color={isCurrent ? 'text' : 'textMuted'}>
        {text}
      </AppText>
      <View style={styles.caption}>
        {isCopied && <Check size={16} color={colors.success} />}
        <AppText
          variant="caption"
          color={isCopied ? 'success' : 'textMuted'}
          style={styles.captionText}>
          {t(`compass.position.${isCopied ? 'copied' : 'holdToCopy'}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  reading: {gap: 2},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 4},
  captionText: {flex: 1},
});
