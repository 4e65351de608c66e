import {getFitScale, type MapBounds, type MapPoint} from './mercator';

/** The space that a fitted route leaves at the edges of the viewport, in screen points. */
const MARGIN_X = 36;
const MARGIN_Y = 28;

/** The part of the map that no other view covers, in screen points from the map's top left corner. */
export interface Viewport {
  width: number;
  top: number;
  bottom: number;
}

/**
 * The map point in the middle of the viewport, and a zoom relative to the scale that fits the
 * route. So the route follows a viewport that changes size.
 */
export type MapCamera = Record<keyof MapPoint | 'zoom', number>;

/** A map point appears on the screen at `origin + point × scale`. */
export interface MapTransform {
  origin: MapPoint;
  scale: number;
}

export function getViewportFitScale(
  bounds: MapBounds,
  {width, top, bottom}: Viewport,
): number {
  'worklet';
  return getFitScale(bounds, width - 2 * MARGIN_X, bottom - top - 2 * MARGIN_Y);
}

export function getMapTransform(
  {x, y, zoom}: MapCamera,
  bounds: MapBounds,
  viewport: Viewport,
): MapTransform {
  'worklet';
  const scale = zoom * getViewportFitScale(bounds, viewport);
  return {
    scale,
    origin: {
      x: viewport.width / 2 - x * scale,
      y: (viewport.top + viewport.bottom) / 2 - y * scale,
    },
  };
}

/** Multiplies the zoom by `factor`, keeping `anchor` at its position on the screen. */
export function zoomCamera(
  {x, y, zoom}: MapCamera,
  anchor: MapPoint,
  factor: number,
): MapCamera {
  'worklet';
  return {
    zoom: zoom * factor,
    x: anchor.x + (x - anchor.x) / factor,
    y: anchor.y + (y - anchor.y) / factor,
  };
}

/** Returns the point inside `bounds` that is nearest to `point`. */
export function clampToBounds(
  point: MapPoint,
  {center, width, height}: MapBounds,
): MapPoint {
  'worklet';
  return {
    x: Math.min(Math.max(point.x, center.x - width / 2), center.x + width / 2),
    y: Math.min(
      Math.max(point.y, center.y - height / 2),
      center.y + height / 2,
    ),
  };
}

/** Returns the center nearest to `center` from which `point` is visible at `scale`. */
export function getCenterShowingPoint(
  center: MapPoint,
  point: MapPoint,
  scale: number,
  {width, top, bottom}: Viewport,
): MapPoint {
  'worklet';
  return clampToBounds(center, {
    center: point,
    width: (width - MARGIN_X) / scale,
    height: (bottom - top - MARGIN_Y) / scale,
  });
}
