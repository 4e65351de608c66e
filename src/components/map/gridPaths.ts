/** Returns the lines of a square grid over `width` × `height`, two of which cross at `origin`. */
export function buildGridPath(
  width: number,
  height: number,
  cellSize: number,
  origin: {x: number; y: number},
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
