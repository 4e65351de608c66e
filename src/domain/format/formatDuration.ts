/** Formats as m:ss, or as h:mm:ss from one hour. Fractions of a second are dropped, as on a stopwatch. */
export function formatDuration(durationS: number): string {
  const wholeSeconds = Math.floor(durationS);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
