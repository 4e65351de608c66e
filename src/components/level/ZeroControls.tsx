import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMeanTilt, type Tilt} from '../../domain/level';
import type {LevelStore} from '../../hooks/useLevel';
import {useSetting} from '../../hooks/useSetting';
import {useAppDispatch} from '../../redux/hooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

export function ZeroControls({
  levelStore,
}: {
  levelStore: LevelStore;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [levelOffsetPitch] = useSetting('levelOffsetPitch');
  const [levelOffsetRoll] = useSetting('levelOffsetRoll');
  const hasOffset = levelOffsetPitch !== 0 || levelOffsetRoll !== 0;

  function storeOffset({pitchDeg, rollDeg}: Tilt): void {
    dispatch(
      settingsChanged({levelOffsetPitch: pitchDeg, levelOffsetRoll: rollDeg}),
    );
  }

  function setZero(): void {
    const reading = levelStore.getSample();
    if (reading) {
      storeOffset(getMeanTilt(reading.samples));
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <Button
          label={t('level.setZero')}
          onPress={setZero}
          style={styles.button}
        />
        <Button
          label={t('level.reset')}
          variant="secondary"
          isDisabled={!hasOffset}
          onPress={() => storeOffset({pitchDeg: 0, rollDeg: 0})}
          style={styles.button}
        />
      </View>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.4}>
        {t(hasOffset ? 'level.zeroSetHint' : 'level.placementHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 16, paddingVertical: 4},
  buttons: {flexDirection: 'row', gap: 12},
  button: {flex: 1},
});
