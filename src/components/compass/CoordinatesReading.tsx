import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Coordinates} from '../../domain/coordinates';
import {formatCoordinates} from '../../domain/format/formatCoordinates';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {useAppDispatch} from '../../redux/hooks';
import {toastShown} from '../../redux/slices/interfaceSlice';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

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
  const dispatch = useAppDispatch();
  const {copyToClipboard, feedback} = useServices();
  const [coordFormat] = useSetting('coordFormat');
  const text = formatCoordinates(position, coordFormat);

  function copyCoordinates(): void {
    copyToClipboard(text);
    feedback.playHaptic('success');
    dispatch(toastShown('compass.position.copied'));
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
      <AppText variant="caption" color="textMuted">
        {t('compass.position.holdToCopy')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  reading: {gap: 2},
});
