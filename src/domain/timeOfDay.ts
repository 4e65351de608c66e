export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

/** Returns a date whose UTC fields show the local time at `utcOffsetMinutes`. */
export function shiftToLocalTime(
  timeMs: number,
  utcOffsetMinutes: number,
): Date {
  return new Date(timeMs + utcOffsetMinutes * 60_000);
}

export function getTimeOfDay(
  timeMs: number,
  utcOffsetMinutes: number,
): TimeOfDay {
  const hour = shiftToLocalTime(timeMs, utcOffsetMinutes).getUTCHours();
  if (hour < 5 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}
