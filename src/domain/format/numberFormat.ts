export type FormatNumber = (value: number, fractionDigits: number) => string;

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns −0 into 0.
  return Math.round(value * factor) / factor + 0;
}

/** A speed has one decimal below 10, in any unit. */
export function getSpeedFractionDigits(speed: number): number {
  return roundToDigits(speed, 1) < 10 ? 1 : 0;
}

/** A distance in kilometers or miles has at most two decimals and, from 10, four significant digits. */
export function getDistanceFractionDigits(distance: number): number {
  if (roundToDigits(distance, 2) < 100) {
    return 2;
  }
  return roundToDigits(distance, 1) < 1000 ? 1 : 0;
}

export function createNumberFormat(languageTag: string): FormatNumber {
  const formatsByFractionDigits: Intl.NumberFormat[] = [];
  return (value, fractionDigits) => {
    const format = (formatsByFractionDigits[fractionDigits] ??=
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }));
    // Rounded first, because Hermes rounds ties to even.
    return format
      .format(roundToDigits(value, fractionDigits))
      .replace('-', '−');
  };
}
