import {createDateFormats} from '../domain/format/dateFormats';
import {createI18n} from './createI18n';
import {formatTripPeriod} from './formatTripPeriod';

const BERLIN_TRIP = {
  startedAt: '2026-10-25T00:30:00.000Z',
  endedAt: '2026-10-25T01:30:00.000Z',
  utcOffsetMinutes: 120,
  totalTimeS: 3600,
};

test.each([
  ['in its own time zone', {}, 'Sun, Oct 25 · 02:30 – 03:30'],
  [
    'with both dates when it spans several days',
    {endedAt: '2026-10-27T10:00:00.000Z'},
    'Sun, Oct 25, 02:30 –\nTue, Oct 27, 12:00',
  ],
  [
    'with the year when it is from another year',
    {
      startedAt: '2024-05-01T08:00:00.000Z',
      endedAt: '2024-05-01T09:00:00.000Z',
    },
    'May 1, 2024 · 10:00 – 11:00',
  ],
  [
    'by its import date when it has no times',
    {endedAt: null, totalTimeS: null},
    'Imported Oct 25, 2026',
  ],
])('describes a trip %s', (_description, overrides, expectedText) => {
  const text = formatTripPeriod(
    {...BERLIN_TRIP, ...overrides},
    Date.UTC(2026, 11, 1),
    createI18n('en').t,
    createDateFormats('en-US', true),
  );

  expect(text).toBe(expectedText);
});
