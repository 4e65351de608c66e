import {useMemo} from 'react';
import {loadDownsampledTrack} from '../database/loadDownsampledTrack';
import {buildTrackView, type TrackView} from '../domain/route/trackView';
import {useServices} from './useServices';
import {useTripsQuery, type QueryResult} from './useTripsQuery';

/** Loads the trip's track once. Its points never change, so a rename or a sync does not redraw the route. */
export function useTrackView(
  tripId: string,
): [result: QueryResult<TrackView | null>, retry: () => void] {
  const services = useServices();
  const query = useMemo(() => {
    let trackView: TrackView | null = null;
    return async () => {
      if (!trackView) {
        const track = await loadDownsampledTrack(services, tripId);
        trackView ??= track && buildTrackView(track);
      }
      return trackView;
    };
  }, [services, tripId]);
  return useTripsQuery(query);
}
