import {extent} from 'd3-array';
import {useMemo, type ReactElement} from 'react';
import type {Coordinates} from '../../../src/domain/coordinates';
import type {Track} from '../../simulator/playback/createTrack';

const MAX_POINT_COUNT = 400;

interface TrackMapProps {
  track: Track;
  position: Coordinates;
}

interface TrackOutline {
  points: string;
  projectPosition(position: Coordinates): [x: number, y: number];
}

/** Fits the track into a square of side 100 around the origin. */
function createOutline({samples}: Track): TrackOutline {
  const stride = Math.ceil(samples.length / MAX_POINT_COUNT);
  const fixes = samples
    .filter((_sample, index) => index % stride === 0)
    .map(({fix}) => fix);
  const [south = 0, north = 0] = extent(fixes, fix => fix.lat);
  const [west = 0, east = 0] = extent(fixes, fix => fix.lon);
  const lonFactor = Math.cos((south * Math.PI) / 180);
  const scale = 100 / (Math.max(north - south, (east - west) * lonFactor) || 1);

  function projectPosition({lat, lon}: Coordinates): [number, number] {
    return [
      (lon - (west + east) / 2) * lonFactor * scale,
      ((south + north) / 2 - lat) * scale,
    ];
  }
  return {points: fixes.map(projectPosition).join(' '), projectPosition};
}

export function TrackMap({track, position}: TrackMapProps): ReactElement {
  const outline = useMemo(() => createOutline(track), [track]);
  const [x, y] = outline.projectPosition(position);
  return (
    <svg className="track-map" viewBox="-60 -60 120 120" aria-hidden>
      <polyline points={outline.points} />
      <circle cx={x} cy={y} r={5} />
    </svg>
  );
}
