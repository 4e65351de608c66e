import {csvParse} from 'd3-dsv';
import type {RawFix} from '../../src/domain/recording/fix';

export interface SensorSample {
  fix: RawFix;
  /** Null without a barometer. */
  pressureHPa: number | null;
}

/** Parses a CSV sensor log. Its rows are in delivery order, and a negative value is invalid, as on iOS. */
export function parseSensorLog(csv: string): SensorSample[] {
  const samples = csvParse(csv.trim(), (row, rowIndex) => {
    function parseCell(column: string): number {
      const cell = row[column]?.trim();
      if (!cell || !Number.isFinite(Number(cell))) {
        throw new Error(
          `line ${rowIndex + 2}: ${column} must be a number, got "${cell ?? ''}"`,
        );
      }
      return Number(cell);
    }
    return {
      fix: {
        t: parseCell('timestamp_ms'),
        lat: parseCell('lat'),
        lon: parseCell('lon'),
        hAccM: parseCell('h_acc_m'),
        speedMps: parseCell('speed_mps'),
        courseDeg: parseCell('course_deg'),
        altGpsM: parseCell('alt_gps_m'),
        vAccM: parseCell('v_acc_m'),
      },
      pressureHPa: row.pressure_hpa ? parseCell('pressure_hpa') : null,
    };
  });
  if (samples.length === 0) {
    throw new Error('a sensor log must have at least 1 row, got 0');
  }
  return samples;
}
