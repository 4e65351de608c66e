import {getPositionAt} from './trackBuilders';

export const GPX_START_TIME_MS = Date.UTC(2026, 5, 1, 8);

export interface GpxPointOptions {
  northM?: number;
  eastM?: number;
  /** Seconds after `GPX_START_TIME_MS`. Null omits the time. */
  timeS?: number | null;
  children?: string;
}

export function buildGpxPoint({
  northM = 0,
  eastM = 0,
  timeS = 0,
  children = '',
}: GpxPointOptions = {}) {
  const {lat, lon} = getPositionAt(northM, eastM);
  const time =
    timeS === null
      ? ''
      : `<time>${new Date(GPX_START_TIME_MS + timeS * 1000).toISOString()}</time>`;
  return `<trkpt lat="${lat}" lon="${lon}">${time}${children}</trkpt>\n`;
}

/** By default 1,000 m north in 200 s, with a point every 10 m. */
export function buildGpxSegment(
  getOverrides: (index: number) => GpxPointOptions = () => ({}),
  pointCount = 101,
) {
  const points = Array.from({length: pointCount}, (_, index) =>
    buildGpxPoint({
      northM: index * 10,
      timeS: index * 2,
      ...getOverrides(index),
    }),
  );
  return `<trkseg>\n${points.join('')}</trkseg>\n`;
}

export function buildGpxTrack(content = buildGpxSegment(), name = 'Ride') {
  return `<trk>\n<name>${name}</name>\n${content}</trk>\n`;
}

export function buildGpx(content = buildGpxTrack()) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${content}</gpx>\n`;
}
