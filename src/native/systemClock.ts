import type {Clock} from '../services/Clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // `getTimezoneOffset` is positive west of UTC.
  getUtcOffsetMinutes: timeMs => -new Date(timeMs).getTimezoneOffset(),
  setTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
