import {least} from 'd3-array';
import type {Clock} from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Moves time forward and runs the timers that become due, in order. */
  advanceTime(durationMs: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export function createFakeClock(
  startTimeMs = Date.UTC(2027, 0, 2, 9),
): FakeClock {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;
  let offsetMinutes = 0;

  return {
    getTimeMs: () => Math.floor(timeMs),
    getUtcOffsetMinutes: () => offsetMinutes,
    setUtcOffsetMinutes(utcOffsetMinutes) {
      offsetMinutes = utcOffsetMinutes;
    },
    setTimer(callback, delayMs) {
      const timer = {dueAtMs: timeMs + Math.max(0, delayMs), callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      const targetTimeMs = timeMs + durationMs;
      while (true) {
        const timer = least(timers, ({dueAtMs}) => dueAtMs);
        if (!timer || timer.dueAtMs > targetTimeMs) {
          break;
        }
        timers.delete(timer);
        timeMs = timer.dueAtMs;
        timer.callback();
      }
      timeMs = targetTimeMs;
    },
  };
}
