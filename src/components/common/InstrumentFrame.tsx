import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../hooks/useLayoutSize';

interface InstrumentFrameProps {
  /** The instrument's width ÷ height. */
  aspectRatio?: number;
  renderInstrument: (width: number) => ReactNode;
}

/** Takes the free space and centers the largest instrument that fits in it. */
export function InstrumentFrame({
  aspectRatio = 1,
  renderInstrument,
}: InstrumentFrameProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const width = Math.floor(Math.min(size.width, size.height * aspectRatio));
  return (
    <View testID="instrument-frame" style={styles.frame} onLayout={onLayout}>
      <View style={styles.instrument}>
        {width > 0 && renderInstrument(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 168},
  // Absolute, so that the instrument's size does not feed back into the measurement.
  instrument: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
