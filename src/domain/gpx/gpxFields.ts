import type {GpxPoint, GpxSegment, GpxTrackHeader} from './gpxTrack';
import {parseNumber, parseTimeMs} from './gpxValues';

const DEFAULT_ACCURACY_M = 5;
// Some devices mark a missing value with a huge number, such as 1e25.
const MAX_LENGTH_M = 100_000;
const MAX_SPEED_MPS = 1000;
const MAX_PRESSURE_HPA = 2000;
const MAX_UTC_OFFSET_MINUTES = 15 * 60;

/** Returns null when `attributes` has no valid `lat` and `lon`. */
export function createGpxPoint(
  attributes: Record<string, string>,
): GpxPoint | null {
  const lat = parseNumber(attributes.lat, -90, 90);
  const lon = parseNumber(attributes.lon, -180, 180);
  if (lat === null || lon === null) {
    return null;
  }
  return {
    t: null,
    lat,
    lon,
    hAccM: DEFAULT_ACCURACY_M,
    speedMps: null,
    courseDeg: null,
    altGpsM: null,
    altFusedM: null,
    pressureHPa: null,
    pathLengthM: 0,
  };
}

/** Reads an element at any depth inside a point. Producers agree on local names more than on namespaces. */
export function setPointField(
  point: GpxPoint,
  localName: string,
  text: string,
): void {
  switch (localName) {
    case 'time':
      point.t ??= parseTimeMs(text);
      break;
    case 'ele':
      point.altFusedM = parseNumber(text, -MAX_LENGTH_M, MAX_LENGTH_M);
      point.altGpsM = point.altFusedM;
      break;
    case 'speed':
      point.speedMps ??= parseNumber(text, 0, MAX_SPEED_MPS);
      break;
    case 'course':
    case 'bearing':
      point.courseDeg = parseNumber(text, 0, 360);
      break;
    case 'hacc':
    case 'accuracy':
    case 'accuracy_horizontal':
    case 'horizontalaccuracy':
      point.hAccM = parseNumber(text, 0, MAX_LENGTH_M) ?? DEFAULT_ACCURACY_M;
      break;
    case 'altgpsm':
      point.altGpsM = parseNumber(text, -MAX_LENGTH_M, MAX_LENGTH_M);
      break;
    case 'pressurehpa':
      point.pressureHPa = parseNumber(text, 0, MAX_PRESSURE_HPA);
      break;
  }
}

/** Reads one of Rhumb's extensions of a track or segment. */
export function setTrackField(
  header: GpxTrackHeader,
  segment: GpxSegment,
  localName: string,
  text: string,
): void {
  switch (localName) {
    case 'tripstartedat':
      header.startedAtMs = parseTimeMs(text);
      break;
    case 'trippointcount':
      header.exportedPointCount = parseNumber(text, 0, Infinity);
      break;
    case 'utcoffsetminutes':
      header.utcOffsetMinutes = parseNumber(
        text,
        -MAX_UTC_OFFSET_MINUTES,
        MAX_UTC_OFFSET_MINUTES,
      );
      break;
    case 'segmentstartedat':
      segment.startedAtMs = parseTimeMs(text);
      break;
    case 'segmentendedat':
      segment.endedAtMs = parseTimeMs(text);
      break;
  }
}
