import * as v from 'valibot';
import {LANGUAGES, type Language} from './language';
import {getDefaultSpeedUnit, SPEED_UNITS, type SpeedUnit} from './units';

export interface Settings {
  speedUnit: SpeedUnit;
  coordFormat: 'dd' | 'dms';
  northRef: 'magnetic' | 'true';
  liveActivity: boolean;
  syncEnabled: boolean;
  lastSyncAt: string | null;
  levelOffsetPitch: number;
  levelOffsetRoll: number;
  /** Null follows the system. */
  locale: Language | null;
  /** Null turns the speed alert off. */
  speedLimitMps: number | null;
  isSpeedAlertAudible: boolean;
  isHeadUpDisplayMirrored: boolean;
  isHeadUpDisplayLandscape: boolean;
  hasCompletedFirstLaunch: boolean;
}

/** Validates `storedFields`. A missing or invalid field takes its default. */
export function parseSettings(
  storedFields: object,
  regionCode: string,
): Settings {
  const offsetDegSchema = v.fallback(
    v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    0,
  );
  const schema = v.object({
    speedUnit: v.fallback(
      v.picklist(SPEED_UNITS),
      getDefaultSpeedUnit(regionCode),
    ),
    coordFormat: v.fallback(v.picklist(['dd', 'dms']), 'dd'),
    northRef: v.fallback(v.picklist(['magnetic', 'true']), 'magnetic'),
    liveActivity: v.fallback(v.boolean(), true),
    syncEnabled: v.fallback(v.boolean(), false),
    lastSyncAt: v.fallback(
      v.nullable(v.pipe(v.string(), v.isoTimestamp())),
      null,
    ),
    levelOffsetPitch: offsetDegSchema,
    levelOffsetRoll: offsetDegSchema,
    locale: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
    speedLimitMps: v.fallback(
      v.nullable(v.pipe(v.number(), v.gtValue(0))),
      null,
    ),
    isSpeedAlertAudible: v.fallback(v.boolean(), false),
    isHeadUpDisplayMirrored: v.fallback(v.boolean(), false),
    isHeadUpDisplayLandscape: v.fallback(v.boolean(), false),
    hasCompletedFirstLaunch: v.fallback(v.boolean(), false),
  });
  return v.parse(schema, storedFields);
}
