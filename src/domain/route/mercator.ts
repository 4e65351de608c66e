import {extent} from 'd3-array';
import type {Coordinates} from '../coordinates';

export const EARTH_CIRCUMFERENCE_M = 40_030_229;

/** The projection diverges at the poles. */
const MAX_LATITUDE_DEG = 89.9;
/** Keeps the drift of a trip without movement from filling the map. */
const MIN_BOUNDS_SIZE_M = 80;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position in the tile map's projection, Web Mercator. The world is 1 wide, and `y` grows southward. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface MapBounds {
  center: MapPoint;
  width: number;
  height: number;
}

export function projectCoordinates({lat, lon}: Coordinates): MapPoint {
  const latDeg = Math.max(-MAX_LATITUDE_DEG, Math.min(lat, MAX_LATITUDE_DEG));
  return {
    x: lon / 360,
    y: -Math.asinh(Math.tan(latDeg * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** Returns a longitude from −180° to 180°, also for an unwrapped `x`. */
export function unprojectPoint({x, y}: MapPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * y)) / RADIANS_PER_DEGREE,
    lon: (x - Math.round(x)) * 360,
  };
}

/** Returns the ground length of one map unit at `y`. */
export function getMetersPerMapUnit(y: number): number {
  'worklet';
  return EARTH_CIRCUMFERENCE_M / Math.cosh(2 * Math.PI * y);
}

export function getMapBounds(points: MapPoint[]): MapBounds {
  const [left = 0, right = 0] = extent(points, point => point.x);
  const [top = 0, bottom = 0] = extent(points, point => point.y);
  const center = {x: (left + right) / 2, y: (top + bottom) / 2};
  const minSize = MIN_BOUNDS_SIZE_M / getMetersPerMapUnit(center.y);
  return {
    center,
    width: Math.max(right - left, minSize),
    height: Math.max(bottom - top, minSize),
  };
}

/** Returns the screen points per map unit at which `bounds` just fit into `width` × `height`. */
export function getFitScale(
  bounds: MapBounds,
  width: number,
  height: number,
): number {
  'worklet';
  return Math.min(
    Math.max(width, 1) / bounds.width,
    Math.max(height, 1) / bounds.height,
  );
}
