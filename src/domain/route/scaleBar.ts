/** From this fraction of a kilometer or mile, the bar counts in that unit instead of meters or feet. */
const MIN_LARGE_UNIT_FRACTION = 0.5;

export interface ScaleBarLength {
  /** 1, 2 or 5 times a power of 10. */
  count: number;
  isLargeUnit: boolean;
  lengthM: number;
}

/** Returns the shortest round length of at least `minLengthM`. */
export function getScaleBarLength(
  minLengthM: number,
  smallUnitM: number,
  largeUnitM: number,
): ScaleBarLength {
  'worklet';
  const isLargeUnit = minLengthM > MIN_LARGE_UNIT_FRACTION * largeUnitM;
  const unitM = isLargeUnit ? largeUnitM : smallUnitM;
  const minCount = Math.max(minLengthM / unitM, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minCount));
  const factor = [1, 2, 5].find(step => step * magnitude >= minCount) ?? 10;
  const count = factor * magnitude;
  return {count, isLargeUnit, lengthM: count * unitM};
}
