import {createFormatter} from './createFormatter';
import {createI18n} from './createI18n';

function buildFormatter(options = {}) {
  return createFormatter({
    t: createI18n('en').t,
    languageTag: 'en',
    speedUnit: 'kmh',
    uses24HourClock: true,
    ...options,
  });
}

test.each([
  [10, 'kmh', '36'],
  [10, 'mph', '22'],
  [10, 'mps', '10'],
  [1, 'mph', '2.2'],
  [9.94, 'mps', '9.9'],
  [9.96, 'mps', '10'],
  [0, 'kmh', '0.0'],
  [null, 'kmh', '—'],
])('formats %s m/s in %s as %s', (speedMps, speedUnit, expected) => {
  expect(buildFormatter({speedUnit}).formatSpeed(speedMps).value).toBe(
    expected,
  );
});

test.each([
  [1000, 'kmh', '1.00', 'km'],
  [1000, 'mps', '1.00', 'km'],
  [16_093.44, 'mph', '10.00', 'mi'],
  [99_999, 'kmh', '100.0', 'km'],
  [1_234_000, 'kmh', '1,234', 'km'],
])(
  'formats %d m with the speed unit %s as %s %s',
  (distanceM, speedUnit, value, unit) => {
    expect(buildFormatter({speedUnit}).formatDistance(distanceM)).toMatchObject(
      {value, unit},
    );
  },
);

test.each([
  [412.4, 'kmh', '412', 'm'],
  [304.8, 'mph', '1,000', 'ft'],
  [-28, 'kmh', '−28', 'm'],
  [-0.2, 'kmh', '0', 'm'],
])(
  'formats an altitude of %d m with the speed unit %s as %s %s',
  (altitudeM, speedUnit, value, unit) => {
    expect(buildFormatter({speedUnit}).formatLength(altitudeM)).toMatchObject({
      value,
      unit,
    });
  },
);

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [2538, '42:18'],
  [3600, '1:00:00'],
  [93_784, '26:03:04'],
])('formats %d s as %s', (durationS, expected) => {
  expect(buildFormatter().formatDuration(durationS).text).toBe(expected);
});

test.each([
  [4, '4:10'],
  [0, '—'],
])('formats the pace at %d m/s as %s', (speedMps, expected) => {
  expect(buildFormatter().formatPace(speedMps).value).toBe(expected);
});

test('uses the decimal separator of the language', () => {
  expect(buildFormatter({languageTag: 'de'}).formatDistance(17_620).value).toBe(
    '17,62',
  );
});

test('shows a time at the offset at which it was recorded', () => {
  expect(
    buildFormatter().formatTime(Date.parse('2026-10-25T00:30Z'), 120),
  ).toBe('02:30');
});

test('follows a device with a 12-hour clock', () => {
  const {formatTime} = buildFormatter({uses24HourClock: false});

  expect(formatTime(Date.parse('2027-01-02T21:05Z'), 0)).toMatch(/^9:05\sPM$/);
});
