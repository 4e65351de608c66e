import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TrackProfile} from '../../domain/route/trackProfile';
import {useReplay} from '../../hooks/useReplay';
import type {TrackCursor} from '../../hooks/useTrackCursor';
import {MIN_TOUCH_SIZE, PILL_RADIUS} from '../../theme/metrics';
import {Button} from '../common/Button';
import {SegmentedControl} from '../common/SegmentedControl';

const REPLAY_RATES = [1, 10, 60];
/** A shorter trip starts at 10×, because at 60× it would be over in under 5 s. */
const MIN_FASTEST_RATE_DURATION_S = 300;

interface ReplayControlsProps {
  profile: TrackProfile;
  cursor: TrackCursor;
}

export function ReplayControls({
  profile,
  cursor,
}: ReplayControlsProps): ReactElement {
  const {t} = useTranslation();
  const [rate, setRate] = useState(
    profile.durationS < MIN_FASTEST_RATE_DURATION_S ? 10 : 60,
  );
  const {isPlaying, togglePlayback} = useReplay(profile, cursor, rate);

  return (
    <View style={styles.row}>
      <Button
        label={t(`tripDetail.replay.${isPlaying ? 'pause' : 'play'}`)}
        icon={isPlaying ? Pause : Play}
        onPress={togglePlayback}
        style={styles.button}
      />
      <SegmentedControl
        label={t('tripDetail.replay.rate')}
        options={REPLAY_RATES}
        selectedOption={rate}
        formatOption={option =>
          t('tripDetail.replay.rateOption', {rate: option})
        }
        onSelect={setRate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: 8,
  },
  button: {
    minWidth: 124,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 16,
  },
});
