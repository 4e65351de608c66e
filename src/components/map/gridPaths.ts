import type {MapTransform} from '../../domain/route/mapCamera';
import type {MapPoint} from '../../domain/route/mercator';
import type {Route} from '../../domain/route/route';

/** A sample nearer than this to the one drawn before it is skipped. In screen points. */
const MIN_STEP_LENGTH = 2;

/** Returns the lines of a square grid over `width` × `height`, two of which cross at `origin`. */
export function buildGridPath(
  width: number,
  height: number,
  cellSize: number,
  origin: MapPoint,
): string {
  'worklet';
  let path = '';
  for (let x = origin.x % cellSize; x < width; x += cellSize) {
    path += `M${x.toFixed(1)} 0V${height}`;
  }
  for (let y = origin.y % cellSize; y < height; y += cellSize) {
    path += `M0 ${y.toFixed(1)}H${width}`;
  }
  return path;
}

/** Returns the path of each speed band that the route has, by band. A run of one sample draws as a dot. */
export function buildBandPaths(
  {xs, ys, runs}: Route,
  {origin, scale}: MapTransform,
): Record<number, string> {
  'worklet';
  const pathsByBand: Record<number, string> = {};
  for (const {band, startIndex, endIndex} of runs) {
    let path = pathsByBand[band] ?? '';
    let drawnX = Infinity;
    let drawnY = Infinity;
    for (let index = startIndex; index <= endIndex; index += 1) {
      const x = origin.x + (xs[index] ?? 0) * scale;
      const y = origin.y + (ys[index] ?? 0) * scale;
      const stepLength = Math.abs(x - drawnX) + Math.abs(y - drawnY);
      if (stepLength >= MIN_STEP_LENGTH || index === endIndex) {
        const position = `${x.toFixed(1)} ${y.toFixed(1)}`;
        path += index === startIndex ? `M${position}h0` : `L${position}`;
        drawnX = x;
        drawnY = y;
      }
    }
    pathsByBand[band] = path;
  }
  return pathsByBand;
}
