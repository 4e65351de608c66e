import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Mountain from 'lucide-react-native/icons/mountain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {
  selectPermissions,
  selectSensorAvailability,
} from '../../redux/slices/deviceSlice';
import {
  selectAltitudeFusion,
  selectLiveAltitudeM,
} from '../../redux/slices/readingsSlice';
import {SensorReading} from '../common/SensorReading';

export function AltitudeAndPressure(): ReactElement {
  const {t} = useTranslation();
  const {formatLength, formatPressure} = useFormatter();
  const altitudeM = useAppSelector(selectLiveAltitudeM);
  const {pressureHPa} = useAppSelector(selectAltitudeFusion);
  const {hasBarometer} = useAppSelector(selectSensorAvailability);
  const {motion} = useAppSelector(selectPermissions);

  function describePressure(): string {
    if (!hasBarometer) {
      return t('speed.noBarometer');
    }
    return motion === 'granted'
      ? formatPressure(pressureHPa).text
      : t('speed.motionOff');
  }

  return (
    <View style={styles.row}>
      <SensorReading
        icon={Mountain}
        label={t('speed.altitude')}
        text={formatLength(altitudeM).text}
      />
      <SensorReading
        icon={CloudSun}
        label={t('speed.pressure')}
        text={describePressure()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 28,
    paddingVertical: 4,
  },
});
