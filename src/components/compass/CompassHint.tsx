import Magnet from 'lucide-react-native/icons/magnet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {needsCalibration} from '../../domain/heading';
import type {HeadingStore} from '../../hooks/useHeading';
import {useSampleSelector} from '../../hooks/useSampleStore';
import {useAppSelector} from '../../redux/hooks';
import {selectSensorAvailability} from '../../redux/slices/deviceSlice';
import {useColors} from '../../theme/useColors';
import {WarningHint} from '../common/WarningHint';
import {FigureEight} from './FigureEight';

/** Warns that the magnetometer is missing or needs calibration. */
export function CompassHint({
  headingStore,
}: {
  headingStore: HeadingStore;
}): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const {hasMagnetometer} = useAppSelector(selectSensorAvailability);
  const isCalibrationNeeded = useSampleSelector(headingStore, needsCalibration);

  if (hasMagnetometer && !isCalibrationNeeded) {
    return null;
  }
  return (
    <View style={styles.hint}>
      {hasMagnetometer ? (
        <WarningHint
          leading={<FigureEight />}
          text={t('compass.calibrationHint')}
        />
      ) : (
        <WarningHint
          leading={<Magnet size={20} color={colors.warning} />}
          text={t('compass.noMagnetometer')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The layout leaves 12 points above its cards, and 8 between them.
  hint: {marginTop: 8, marginBottom: -4},
});
