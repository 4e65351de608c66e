import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';

/** Only draws. The text beside it tells VoiceOver the progress. */
export function ProgressBar({percent}: {percent: number}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.track, {backgroundColor: colors.border}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors.accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: PILL_RADIUS, overflow: 'hidden'},
  fill: {flex: 1, borderRadius: PILL_RADIUS},
});
