import {parseSettings} from './settings';

test('sync is off by default', () => {
  expect(parseSettings({}, 'DE').syncEnabled).toBe(false);
});

test.each([
  ['US', 'mph'],
  ['GB', 'mph'],
  ['CA', 'kmh'],
  ['DE', 'kmh'],
])('the first speed unit in %s is %s', (regionCode, expected) => {
  expect(parseSettings({}, regionCode).speedUnit).toBe(expected);
});

test('an invalid field takes its default and leaves the others', () => {
  const settings = parseSettings(
    {speedUnit: 'knots', levelOffsetRoll: '3', northRef: 'true'},
    'DE',
  );

  expect(settings).toMatchObject({
    speedUnit: 'kmh',
    levelOffsetRoll: 0,
    northRef: 'true',
  });
});
