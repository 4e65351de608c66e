const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const DATE_TIME_PATTERN =
  /^\s*(\d{4})-(0[1-9]|1[0-2])-([0-3]\d)[T ]([0-2]\d):([0-5]\d)(?::([0-6]\d(?:\.\d+)?))? ?(?:Z|UTC|([+-])(0\d|1[0-4]):?([0-5]\d)?)?\s*$/i;

/** Returns null unless `text` is a number from `min` to `max`. */
export function parseNumber(
  text: string | undefined,
  min: number,
  max: number,
): number | null {
  const value = Number(text);
  const isBlank = value === 0 && text?.trim() === '';
  return value >= min && value <= max && !isBlank ? value : null;
}

function getOffsetMinutes(match: RegExpExecArray): number {
  const minutes = Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0);
  return match[7] === '-' ? -minutes : minutes;
}

/** Returns epoch milliseconds. GPX defines a time without a zone as UTC, where `Date.parse` assumes local time. */
export function parseTimeMs(text: string): number | null {
  // The usual form, which the engine parses faster.
  if (UTC_TIME_PATTERN.test(text)) {
    const timeMs = Date.parse(text);
    return Number.isNaN(timeMs) ? null : timeMs;
  }
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const minuteStartMs = Date.UTC(
    Number(match[1]),
    Number(match[2]) - 1,
    Number(match[3]),
    Number(match[4]),
    Number(match[5]) - getOffsetMinutes(match),
  );
  return minuteStartMs + Math.round(Number(match[6] ?? 0) * 1000);
}

/** Returns null for an invalid time and for one in UTC. */
export function parseUtcOffsetMinutes(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text);
  return (match && getOffsetMinutes(match)) || null;
}

/** Joins the lines of a name that a formatter wrapped. Returns null for a blank one. */
export function parseName(text: string): string | null {
  const lines = text.split(/[\n\t]/).map(line => line.trim());
  return lines.filter(line => line !== '').join(' ') || null;
}
