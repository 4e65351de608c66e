import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {selectLiveSpeedMps} from '../../redux/slices/readingsSlice';
import type {ColorName} from '../../theme/colors';
import {AppText} from '../common/AppText';

// Advance widths in Nunito Sans ExtraBold, in em.
const DIGIT_WIDTH = 0.6;
const SEPARATOR_WIDTH = 0.3;

interface SpeedNumberProps {
  maxWidth: number;
  maxFontSize: number;
  color?: ColorName;
}

/** The live speed at the largest size that fits. "9.9" and "10" share one size, so it does not jump. */
export function SpeedNumber({
  maxWidth,
  maxFontSize,
  color = 'onDark',
}: SpeedNumberProps): ReactElement {
  const {t} = useTranslation();
  const speedMps = useAppSelector(selectLiveSpeedMps);
  const speed = useFormatter().formatSpeed(speedMps);
  const digitCount = speed.value.replace(/\D/g, '').length;
  const widthEm =
    digitCount > 2
      ? speed.value.length * DIGIT_WIDTH
      : 2 * DIGIT_WIDTH + SEPARATOR_WIDTH;

  return (
    <AppText
      variant="display"
      color={color}
      role="img"
      aria-label={
        speedMps === null
          ? t('speed.speedUnknown')
          : t('speed.currentSpeed', {speed: speed.text})
      }
      style={{fontSize: Math.floor(Math.min(maxFontSize, maxWidth / widthEm))}}>
      {speed.value}
    </AppText>
  );
}
