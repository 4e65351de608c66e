import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CONTROL_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {Card} from '../common/Card';
import {ROW_GAP, ROW_PADDING, THUMBNAIL_SIZE} from './tripRowMetrics';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];
const LINE_WIDTHS = ['70%', '45%', '60%'] as const;

/** The outline of the search field and the first rows, shown while they load. */
export function TripListSkeleton(): ReactElement {
  const {t} = useTranslation();
  const fill = {backgroundColor: useColors().border};
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}>
      <View style={[styles.searchField, fill]} />
      <View style={[styles.line, styles.heading, fill]} />
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.row, {opacity}]}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, fill, {width}]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    gap: ROW_GAP,
  },
  searchField: {height: MIN_TOUCH_SIZE, borderRadius: CONTROL_RADIUS},
  heading: {width: 104, marginTop: 8, marginLeft: 4},
  row: {padding: ROW_PADDING, flexDirection: 'row', gap: 14},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 12},
  lines: {flex: 1, justifyContent: 'space-evenly'},
  line: {height: 12, borderRadius: 6},
});
