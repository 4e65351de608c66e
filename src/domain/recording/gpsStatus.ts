export type GpsStatus = 'good' | 'fair' | 'poor' | 'noFix';

export const FIX_TIMEOUT_MS = 10_000;
const MAX_GOOD_ACCURACY_M = 10;
const MAX_FAIR_ACCURACY_M = 30;

/** `hAccM` is null when there is no current fix. */
export function getGpsStatus(hAccM: number | null): GpsStatus {
  if (hAccM === null) {
    return 'noFix';
  }
  if (hAccM <= MAX_GOOD_ACCURACY_M) {
    return 'good';
  }
  return hAccM <= MAX_FAIR_ACCURACY_M ? 'fair' : 'poor';
}

export function isSpeedReliable(status: GpsStatus): boolean {
  return status === 'good' || status === 'fair';
}
