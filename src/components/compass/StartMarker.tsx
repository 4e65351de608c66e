import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useStartBearingDeg, type HeadingStore} from '../../hooks/useHeading';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {DialItem} from './DialItem';

const MARKER_RADIUS = 137;

interface StartMarkerProps {
  headingStore: HeadingStore;
  scale: number;
  rotationDeg: SharedValue<number>;
}

/** Marks the direction of the recorded trip's start on the dial's rim. */
export function StartMarker({
  headingStore,
  scale,
  rotationDeg,
}: StartMarkerProps): ReactElement | null {
  const colors = useColors();
  const bearingDeg = useStartBearingDeg(headingStore);
  if (bearingDeg === null) {
    return null;
  }
  return (
    <DialItem
      bearingDeg={bearingDeg}
      radius={MARKER_RADIUS * scale}
      rotationDeg={rotationDeg}>
      <View
        testID="start-marker"
        style={[
          styles.marker,
          {padding: 7 * scale, backgroundColor: colors.signalGood},
        ]}>
        <Flag
          size={Math.max(12, 17 * scale)}
          color={colors.banner}
          strokeWidth={2.5}
        />
      </View>
    </DialItem>
  );
}

const styles = StyleSheet.create({
  marker: {borderRadius: PILL_RADIUS},
});
