export const SPEED_UNITS = ['mps', 'kmh', 'mph'] as const;

export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type DistanceUnit = 'km' | 'mi';
export type LengthUnit = 'm' | 'ft';

/** Multiply a speed in m/s by these. */
export const SPEED_FACTORS: Record<SpeedUnit, number> = {
  mps: 1,
  kmh: 3.6,
  mph: 2.23694,
};

export const METERS_PER_UNIT: Record<DistanceUnit | LengthUnit, number> = {
  km: 1000,
  mi: 1609.344,
  m: 1,
  ft: 0.3048,
};

const NEXT_SPEED_UNITS: Record<SpeedUnit, SpeedUnit> = {
  mps: 'kmh',
  kmh: 'mph',
  mph: 'mps',
};

// Regions whose road signs show miles per hour.
const MPH_REGION_CODES =
  'AG AI AS BS BZ DM FK FM GB GD GG GU IM JE KN KY LC LR MH MP MS PR PW SH TC US VC VG VI WS'.split(
    ' ',
  );

export function getDefaultSpeedUnit(regionCode: string): SpeedUnit {
  return MPH_REGION_CODES.includes(regionCode) ? 'mph' : 'kmh';
}

export function getNextSpeedUnit(speedUnit: SpeedUnit): SpeedUnit {
  return NEXT_SPEED_UNITS[speedUnit];
}

export function getDistanceUnit(speedUnit: SpeedUnit): DistanceUnit {
  return speedUnit === 'mph' ? 'mi' : 'km';
}

/** Returns the unit of altitudes and short distances. */
export function getLengthUnit(speedUnit: SpeedUnit): LengthUnit {
  return speedUnit === 'mph' ? 'ft' : 'm';
}
