import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {TrackView} from '../../domain/route/trackView';
import type {Trip} from '../../domain/trip';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useTrackCursor} from '../../hooks/useTrackCursor';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {MapLoadingView} from '../map/MapLoadingView';
import {RouteMap} from '../map/RouteMap';
import {DetailSections} from './DetailSections';
import {EndpointsCard} from './EndpointsCard';
import {MainChartSection} from './MainChartSection';
import {StatisticsSheet} from './StatisticsSheet';
import {SummaryStatistics} from './SummaryStatistics';

interface TripMapAndSheetProps {
  trip: Trip;
  /** Null while it loads. The statistics show meanwhile. */
  track: TrackView | null;
}

export function TripMapAndSheet({
  trip,
  track,
}: TripMapAndSheetProps): ReactElement {
  const [{width, height}, onLayout] = useLayoutSize();
  const sheetTop = useSharedValue(useWindowDimensions().height);
  const cursor = useTrackCursor();
  const sectionProps = {trip, track, cursor, width: width - 2 * SCREEN_MARGIN};

  return (
    <View testID="trip-map-and-sheet" onLayout={onLayout} style={styles.area}>
      {track && height > 0 ? (
        <RouteMap
          route={track.route}
          cursor={cursor}
          width={width}
          height={height}
          visibleHeight={sheetTop}
          header={<EndpointsCard trip={trip} route={track.route} />}
        />
      ) : (
        <MapLoadingView />
      )}
      {height > 0 && (
        <StatisticsSheet
          containerHeight={height}
          animatedTop={sheetTop}
          summary={<SummaryStatistics trip={trip} />}
          mainSection={<MainChartSection {...sectionProps} />}>
          <DetailSections {...sectionProps} />
        </StatisticsSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
});
