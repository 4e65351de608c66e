import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getGaugeRange} from '../../domain/gaugeRange';
import {getNextSpeedUnit, SPEED_FACTORS} from '../../domain/units';
import {useSetting} from '../../hooks/useSetting';
import {useAppSelector} from '../../redux/hooks';
import {selectLiveSpeedMps} from '../../redux/slices/readingsSlice';
import {selectRecordingStatistics} from '../../redux/slices/recorderSlice';
import {selectIsOverSpeedLimit} from '../../redux/slices/speedAlertSlice';
import {useColors} from '../../theme/useColors';
import {Chip} from '../common/Chip';
import {GaugeArc} from './GaugeArc';
import {GAUGE_ASPECT_RATIO} from './gaugeGeometry';
import {GaugeScale} from './GaugeScale';
import {OverLimitLabel} from './OverLimitLabel';
import {SpeedNumber} from './SpeedNumber';

export function SpeedGauge({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [speedUnit, setSpeedUnit] = useSetting('speedUnit');
  const [speedLimitMps] = useSetting('speedLimitMps');
  const speedMps = useAppSelector(selectLiveSpeedMps);
  const isOverLimit = useAppSelector(selectIsOverSpeedLimit);
  const topSpeedMps = useAppSelector(
    state => selectRecordingStatistics(state)?.maxSpeedMps ?? null,
  );

  // The range only steps up while the speed is known, so that it stays put at traffic lights.
  const [peakSpeedMps, setPeakSpeedMps] = useState(0);
  const nextPeakSpeedMps =
    speedMps === null ? 0 : Math.max(peakSpeedMps, speedMps);
  if (nextPeakSpeedMps !== peakSpeedMps) {
    setPeakSpeedMps(nextPeakSpeedMps);
  }
  const range = getGaugeRange(
    Math.max(nextPeakSpeedMps, topSpeedMps ?? 0),
    speedUnit,
  );
  const unit = t(`common.units.${speedUnit}`);

  function convertToFraction(valueMps: number | null): number | null {
    return valueMps === null
      ? null
      : Math.min(1, (valueMps * SPEED_FACTORS[speedUnit]) / range);
  }

  return (
    <View style={{width: size, height: size / GAUGE_ASPECT_RATIO}}>
      <GaugeScale size={size} range={range} />
      <GaugeArc
        size={size}
        speedFraction={convertToFraction(speedMps)}
        topSpeedFraction={convertToFraction(topSpeedMps)}
        limitFraction={convertToFraction(speedLimitMps)}
        isOverLimit={isOverLimit}
      />
      <View style={[styles.number, {height: size * 0.97}]}>
        <SpeedNumber maxWidth={size * 0.46} maxFontSize={size * 0.32} />
      </View>
      {isOverLimit && (
        <View style={[styles.overLimit, {bottom: size * 0.475}]}>
          <OverLimitLabel />
        </View>
      )}
      <View style={styles.unit}>
        <Chip
          text={unit}
          label={t('speed.changeUnit', {unit})}
          trailing={<ChevronsUpDown size={16} color={colors.onDark} />}
          onPress={() => setSpeedUnit(getNextSpeedUnit(speedUnit))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  overLimit: {position: 'absolute', alignSelf: 'center'},
  unit: {position: 'absolute', bottom: -4, alignSelf: 'center'},
});
