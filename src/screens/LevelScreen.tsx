import CircleOff from 'lucide-react-native/icons/circle-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../components/common/Card';
import {InfoCard} from '../components/common/InfoCard';
import {InstrumentFrame} from '../components/common/InstrumentFrame';
import {LevelLayout} from '../components/level/LevelLayout';
import {LevelVial} from '../components/level/LevelVial';
import {TiltReading} from '../components/level/TiltReading';
import {ZeroControls} from '../components/level/ZeroControls';
import {useLevel} from '../hooks/useLevel';
import {useAppSelector} from '../redux/hooks';
import {selectSensorAvailability} from '../redux/slices/deviceSlice';

export function LevelScreen(): ReactElement {
  const {t} = useTranslation();
  const levelStore = useLevel();
  const {hasMotionSensor} = useAppSelector(selectSensorAvailability);

  return (
    <LevelLayout
      levelStore={levelStore}
      instrument={
        <InstrumentFrame
          renderInstrument={size => (
            <LevelVial size={size} levelStore={levelStore} />
          )}
        />
      }
      cards={
        hasMotionSensor ? (
          <Card style={styles.readings}>
            <TiltReading
              label={t('level.pitch')}
              axis="pitchDeg"
              levelStore={levelStore}
            />
            <TiltReading
              label={t('level.roll')}
              axis="rollDeg"
              levelStore={levelStore}
            />
          </Card>
        ) : (
          <InfoCard
            icon={CircleOff}
            title={t('level.noSensor')}
            description={t('level.noSensorDescription')}
          />
        )
      }
      footer={hasMotionSensor && <ZeroControls levelStore={levelStore} />}
    />
  );
}

const styles = StyleSheet.create({
  readings: {flexDirection: 'row', paddingHorizontal: 8, paddingTop: 20},
});
