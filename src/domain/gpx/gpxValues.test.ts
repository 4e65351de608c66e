import {parseTimeMs, parseUtcOffsetMinutes} from './gpxValues';

test.each([
  ['2026-06-01T08:00:00Z', 0, null],
  ['2026-06-01T08:00:00', 0, null],
  ['2026-06-01 08:00:00 UTC', 0, null],
  ['2026-06-01T08:00:00+00:00', 0, null],
  ['2026-06-01T08:00:00.93Z', 930, null],
  ['2026-06-01T08:00:00.2073437Z', 207, null],
  ['2026-06-01T13:45:00+05:45', 0, 345],
  ['2026-06-01T04:30:00-0330', 0, -210],
  ['2026-06-01T10:00+02', 0, 120],
])(
  'parses %s as 08:00 UTC plus %d ms, with offset %p',
  (text, milliseconds, offsetMinutes) => {
    expect(parseTimeMs(text)).toBe(Date.UTC(2026, 5, 1, 8, 0, 0, milliseconds));
    expect(parseUtcOffsetMinutes(text)).toBe(offsetMinutes);
  },
);

test.each(['', 'yesterday', '01/06/2026 08:00', '2026-13-01T08:00:00Z'])(
  'rejects the time %p',
  text => {
    expect(parseTimeMs(text)).toBeNull();
  },
);
