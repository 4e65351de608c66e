import common from './common.json';
import compass from './compass.json';
import gpx from './gpx.json';
import launch from './launch.json';
import level from './level.json';
import liveActivity from './liveActivity.json';
import recording from './recording.json';
import settings from './settings.json';
import speed from './speed.json';
import sync from './sync.json';
import tripDetail from './tripDetail.json';
import trips from './trips.json';

export const en = {
  common,
  compass,
  gpx,
  launch,
  level,
  liveActivity,
  recording,
  settings,
  speed,
  sync,
  tripDetail,
  trips,
};
