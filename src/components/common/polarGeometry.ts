/** Returns SVG coordinates around the origin. `angleDeg` runs clockwise from the top. */
export function getPolarPoint(
  radius: number,
  angleDeg: number,
): {x: number; y: number} {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return {x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad)};
}

/** Returns one SVG path with a radial tick at each of `anglesDeg`. */
export function buildTickPath(
  anglesDeg: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return anglesDeg
    .map(angleDeg => {
      const inner = getPolarPoint(innerRadius, angleDeg);
      const outer = getPolarPoint(outerRadius, angleDeg);
      return `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)}L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`;
    })
    .join('');
}
