import type {Coordinates} from '../coordinates';
import type {Settings} from '../settings';
import {roundToDigits} from './numberFormat';

const DECIMAL_FRACTION_DIGITS = 6;
// In tenths of an arcsecond.
const TENTHS_PER_MINUTE = 600;
const TENTHS_PER_DEGREE = 36_000;

function formatDecimalDegrees(angleDeg: number): string {
  return roundToDigits(angleDeg, DECIMAL_FRACTION_DIGITS).toFixed(
    DECIMAL_FRACTION_DIGITS,
  );
}

function formatDms(
  angleDeg: number,
  positiveLetter: string,
  negativeLetter: string,
): string {
  // Rounded before it is split, so that 59.96″ carries into the minutes.
  const tenths = Math.round(Math.abs(angleDeg) * TENTHS_PER_DEGREE);
  const degrees = Math.floor(tenths / TENTHS_PER_DEGREE);
  const minutes = Math.floor((tenths % TENTHS_PER_DEGREE) / TENTHS_PER_MINUTE);
  const seconds = (tenths % TENTHS_PER_MINUTE) / 10;
  const letter = angleDeg < 0 && tenths > 0 ? negativeLetter : positiveLetter;
  return `${degrees}°${String(minutes).padStart(2, '0')}′${seconds.toFixed(1).padStart(4, '0')}″${letter}`;
}

/** The text is the same in every language, so that map apps accept it when it is pasted. */
export function formatCoordinates(
  {lat, lon}: Coordinates,
  coordFormat: Settings['coordFormat'],
): string {
  return coordFormat === 'dms'
    ? `${formatDms(lat, 'N', 'S')} ${formatDms(lon, 'E', 'W')}`
    : `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`;
}
