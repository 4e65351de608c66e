import {createFormatter} from '../../i18n/createFormatter';
import {createI18n} from '../../i18n/createI18n';
import {formatTripTotals} from './formatTripTotals';

const {t} = createI18n('en');
const formatter = createFormatter({
  t,
  languageTag: 'en',
  speedUnit: 'kmh',
  uses24HourClock: true,
});

test.each([
  [1, 1000, 0, '1 trip · 1.00 km'],
  [1, 1000, 200, '1 trip · 1.00 km · 3 min'],
  [2, 20_000, 3590, '2 trips · 20.00 km · 1.0 h'],
  [1200, 6_120_000, 111_600, '1,200 trips · 6,120 km · 31 h'],
])(
  'formats %d trips of %d m and %d s as "%s"',
  (tripCount, distanceM, totalTimeS, expectedText) => {
    const text = formatTripTotals(
      {tripCount, distanceM, totalTimeS},
      t,
      formatter,
    );

    expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
  },
);
