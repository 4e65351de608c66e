import type {TFunction} from 'i18next';
import {
  createDateFormats,
  type DateFormats,
} from '../domain/format/dateFormats';
import {formatDuration} from '../domain/format/formatDuration';
import {
  createNumberFormat,
  getDistanceFractionDigits,
  getSpeedFractionDigits,
  type FormatNumber,
} from '../domain/format/numberFormat';
import {
  getDistanceUnit,
  getLengthUnit,
  METERS_PER_UNIT,
  SPEED_FACTORS,
  type SpeedUnit,
} from '../domain/units';

export const UNKNOWN_VALUE = '—';

/** A formatted figure. An unknown one has the value "—" and no unit. */
export interface Quantity {
  value: string;
  unit: string;
  /** `value` and `unit`, joined by a no-break space. */
  text: string;
}

/** Formats SI values in the user's language and units. */
export interface Formatter extends DateFormats {
  formatNumber: FormatNumber;
  formatSpeed(speedMps: number | null): Quantity;
  /** In kilometers or miles. */
  formatDistance(distanceM: number): Quantity;
  /** In meters or feet, for altitudes and short distances. */
  formatLength(lengthM: number | null): Quantity;
  formatPressure(pressureHPa: number | null): Quantity;
  formatDuration(durationS: number | null): Quantity;
  formatPace(speedMps: number | null): Quantity;
}

interface FormatterOptions {
  t: TFunction;
  languageTag: string;
  speedUnit: SpeedUnit;
  uses24HourClock: boolean;
}

function createQuantity(value: string, unit = ''): Quantity {
  return {value, unit, text: unit ? `${value}\u00a0${unit}` : value};
}

const UNKNOWN_QUANTITY = createQuantity(UNKNOWN_VALUE);

export function createFormatter({
  t,
  languageTag,
  speedUnit,
  uses24HourClock,
}: FormatterOptions): Formatter {
  const formatNumber = createNumberFormat(languageTag);
  const distanceUnit = getDistanceUnit(speedUnit);
  const lengthUnit = getLengthUnit(speedUnit);
  // Units come from the translations, because Hermes's unit style converts the value by locale.
  const units = t('common.units', {returnObjects: true});

  return {
    ...createDateFormats(languageTag, uses24HourClock),
    formatNumber,
    formatSpeed(speedMps) {
      if (speedMps === null) {
        return UNKNOWN_QUANTITY;
      }
      const speed = speedMps * SPEED_FACTORS[speedUnit];
      return createQuantity(
        formatNumber(speed, getSpeedFractionDigits(speed)),
        units[speedUnit],
      );
    },
    formatDistance(distanceM) {
      const distance = distanceM / METERS_PER_UNIT[distanceUnit];
      return createQuantity(
        formatNumber(distance, getDistanceFractionDigits(distance)),
        units[distanceUnit],
      );
    },
    formatLength: lengthM =>
      lengthM === null
        ? UNKNOWN_QUANTITY
        : createQuantity(
            formatNumber(lengthM / METERS_PER_UNIT[lengthUnit], 0),
            units[lengthUnit],
          ),
    formatPressure: pressureHPa =>
      pressureHPa === null
        ? UNKNOWN_QUANTITY
        : createQuantity(formatNumber(pressureHPa, 1), units.hPa),
    formatDuration: durationS =>
      durationS === null
        ? UNKNOWN_QUANTITY
        : createQuantity(formatDuration(durationS)),
    formatPace(speedMps) {
      if (speedMps === null || speedMps === 0) {
        return UNKNOWN_QUANTITY;
      }
      const paceS = Math.round(METERS_PER_UNIT[distanceUnit] / speedMps);
      return createQuantity(formatDuration(paceS), `/${units[distanceUnit]}`);
    },
  };
}
