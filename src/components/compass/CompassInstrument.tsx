import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {HeadingStore} from '../../hooks/useHeading';
import {useAppSelector} from '../../redux/hooks';
import {selectStartPosition} from '../../redux/selectors/compassSelectors';
import {InstrumentFrame} from '../common/InstrumentFrame';
import {CompassDial} from './CompassDial';
import {DIAL_ASPECT_RATIO} from './dialGeometry';
import {LockReading} from './LockReading';
import {StartReading} from './StartReading';

/** From this screen height, the empty row of readings keeps its space, so that a tap does not move the dial. */
const MIN_TALL_SCREEN_HEIGHT = 800;
/** Keeps a reading in position while its text changes. */
const MIN_READING_WIDTH = 136;

/** The dial, with the readings of Bearing lock and Back to start below it. */
export function CompassInstrument({
  headingStore,
}: {
  headingStore: HeadingStore;
}): ReactElement {
  const [lockBearingDeg, setLockBearingDeg] = useState<number | null>(null);
  const startPosition = useAppSelector(selectStartPosition);
  const isScreenTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;

  return (
    <>
      <InstrumentFrame
        aspectRatio={DIAL_ASPECT_RATIO}
        renderInstrument={width => (
          <CompassDial
            width={width}
            headingStore={headingStore}
            lockBearingDeg={lockBearingDeg}
            onLockChange={setLockBearingDeg}
          />
        )}
      />
      <View style={[styles.readings, isScreenTall && styles.reserved]}>
        {lockBearingDeg !== null && (
          <View style={styles.lock}>
            <LockReading
              headingStore={headingStore}
              lockBearingDeg={lockBearingDeg}
            />
          </View>
        )}
        {startPosition && (
          <View style={styles.start}>
            <StartReading headingStore={headingStore} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: 16,
    paddingTop: 4,
  },
  reserved: {minHeight: 44},
  lock: {minWidth: MIN_READING_WIDTH, maxWidth: '54%'},
  start: {minWidth: MIN_READING_WIDTH, flexShrink: 1},
});
