import {
  getTripNameError,
  getTripNameLength,
  truncateTripName,
} from './tripName';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  ['an emoji', '🚲'],
  ['a flag', '🇱🇮'],
  ['a joined family', FAMILY],
  ['an emoji with a skin tone', '🏃🏽'],
  ['a letter with a combining accent', 'e\u0301'],
])('counts %s as one character', (_description, name) => {
  expect(getTripNameLength(name)).toBe(1);
});

test.each([
  ['', 'empty'],
  [' \t ', 'empty'],
  ['a', null],
  [` ${'a'.repeat(60)} `, null],
  [FAMILY.repeat(60), null],
  ['a'.repeat(61), 'tooLong'],
])('validates name %#', (name, expectedError) => {
  expect(getTripNameError(name)).toBe(expectedError);
});

test('truncates to 60 characters without splitting an emoji', () => {
  expect(truncateTripName(FAMILY.repeat(61))).toBe(FAMILY.repeat(60));
});

test('leaves no trailing space after truncating', () => {
  expect(truncateTripName(` ${'a'.repeat(59)} b`)).toBe('a'.repeat(59));
});
