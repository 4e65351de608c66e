import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../redux/hooks';
import {pauseTrip, resumeTrip} from '../../redux/thunks/recorderCommands';
import {PILL_RADIUS} from '../../theme/metrics';
import {Button} from '../common/Button';
import {DoubleTapShield} from '../common/DoubleTapShield';

interface RecordingControlsProps {
  status: 'recording' | 'paused';
  onStop: () => void;
}

export function RecordingControls({
  status,
  onStop,
}: RecordingControlsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.row}>
      {status === 'paused' ? (
        <Button
          label={t('recording.resume')}
          icon={Play}
          onPress={() => dispatch(resumeTrip())}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('recording.pause')}
          icon={Pause}
          variant="secondary"
          onPress={() => dispatch(pauseTrip())}
          style={styles.button}
        />
      )}
      <Button
        label={t('recording.stop')}
        icon={Square}
        variant="destructive"
        onPress={onStop}
        style={styles.button}
      />
      <DoubleTapShield mode={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  button: {flex: 1, minHeight: 60, borderRadius: PILL_RADIUS},
});
