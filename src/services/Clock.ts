export type CancelTimer = () => void;

export interface Clock {
  /** Returns whole epoch milliseconds. */
  getTimeMs(): number;
  /** Returns the device time zone's offset at `timeMs`; east of UTC is positive. */
  getUtcOffsetMinutes(timeMs: number): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}
