import {useNavigation} from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/common/IconButton';
import {InstrumentFrame} from '../components/common/InstrumentFrame';
import {InstrumentLayout} from '../components/common/InstrumentLayout';
import {LocationOffCard} from '../components/common/LocationOffCard';
import {StopSheet} from '../components/recording/StopSheet';
import {AltitudeAndPressure} from '../components/speed/AltitudeAndPressure';
import {GAUGE_ASPECT_RATIO} from '../components/speed/gaugeGeometry';
import {GpsStatusChip} from '../components/speed/GpsStatusChip';
import {RecordingCard} from '../components/speed/RecordingCard';
import {RecordingControls} from '../components/speed/RecordingControls';
import {SpeedGauge} from '../components/speed/SpeedGauge';
import {SpeedHint} from '../components/speed/SpeedHint';
import {StartButton} from '../components/speed/StartButton';
import {useAppSelector} from '../redux/hooks';
import {selectSpeedHint} from '../redux/selectors/selectSpeedHint';
import {selectHasLocationPermission} from '../redux/slices/deviceSlice';
import {selectRecordingStatus} from '../redux/slices/recorderSlice';
import {selectIsOverSpeedLimit} from '../redux/slices/speedAlertSlice';

export function SpeedScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectRecordingStatus);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const isOverLimit = useAppSelector(selectIsOverSpeedLimit);
  const hintName = useAppSelector(selectSpeedHint);
  const [isStopSheetVisible, setIsStopSheetVisible] = useState(false);
  const hasCards =
    status !== 'idle' || !hasLocationPermission || hintName !== null;

  return (
    <>
      <InstrumentLayout
        title={t('common.tabs.Speed')}
        accessory={
          <>
            <IconButton
              label={t('speed.headUpDisplay')}
              icon={Maximize}
              fill="onDarkShade"
              onPress={() => navigation.navigate('HeadUpDisplay')}
            />
            <GpsStatusChip />
          </>
        }
        highlight={{gradient: 'alert', isActive: isOverLimit}}
        instrument={
          <>
            <InstrumentFrame
              aspectRatio={GAUGE_ASPECT_RATIO}
              renderInstrument={size => <SpeedGauge size={size} />}
            />
            <AltitudeAndPressure />
          </>
        }
        cards={
          hasCards && (
            <>
              {hasLocationPermission ? (
                <RecordingCard />
              ) : (
                <LocationOffCard
                  description={t('speed.locationOffDescription')}
                />
              )}
              {hintName && <SpeedHint name={hintName} />}
            </>
          )
        }
        footer={
          status === 'idle' ? (
            hasLocationPermission && <StartButton />
          ) : (
            <RecordingControls
              status={status}
              onStop={() => setIsStopSheetVisible(true)}
            />
          )
        }
      />
      <StopSheet
        isVisible={isStopSheetVisible}
        onClose={() => setIsStopSheetVisible(false)}
      />
    </>
  );
}
