import type {DownsampledTrack} from './downsampledTrack';
import {buildRoute, type Route} from './route';
import {buildTrackProfile, type TrackProfile} from './trackProfile';

/** A downsampled track, prepared for the map, the charts and the splits. */
export interface TrackView extends Pick<DownsampledTrack, 'splits'> {
  route: Route;
  profile: TrackProfile;
}

export function buildTrackView({samples, splits}: DownsampledTrack): TrackView {
  const profile = buildTrackProfile(samples);
  return {route: buildRoute(samples, profile.speedSeries), profile, splits};
}
