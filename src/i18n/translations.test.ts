import {LANGUAGES, type Language} from '../domain/language';
import {createI18n} from './createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: Language) {
  return Object.fromEntries(
    flattenMessages(
      createI18n(language).getResourceBundle(language, 'translation'),
    ),
  );
}

function getBaseKeys(keys: string[]) {
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))];
}

function getPlaceholders(message: string) {
  return [...(message.match(/{{.*?}}/g) ?? [])].sort();
}

const englishMessages = getMessages('en');
const englishKeys = Object.keys(englishMessages);

/** Russian's "one" form also covers 21 and 31, so it corresponds to the English plural. */
function getEnglishMessage(language: Language, key: string) {
  const isSingular = key.endsWith('_one') && language !== 'ru';
  return englishMessages[
    isSingular ? key : key.replace(PLURAL_SUFFIX, '_other')
  ];
}

describe.each(LANGUAGES)('%s', language => {
  const messages = getMessages(language);
  const keys = Object.keys(messages);

  test('has no missing or extra key', () => {
    expect(getBaseKeys(keys).sort()).toEqual(getBaseKeys(englishKeys).sort());
  });

  test('has no empty message', () => {
    expect(keys.filter(key => !messages[key]?.trim())).toEqual([]);
  });

  test('has no missing or extra placeholder', () => {
    const expected = keys.map(key => [
      key,
      getPlaceholders(getEnglishMessage(language, key) ?? ''),
    ]);

    const actual = Object.entries(messages).map(([key, message]) => [
      key,
      getPlaceholders(message),
    ]);

    expect(actual).toEqual(expected);
  });

  test('has no missing or extra plural form', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = getBaseKeys(
      englishKeys.filter(key => PLURAL_SUFFIX.test(key)),
    ).flatMap(key => pluralCategories.map(category => `${key}_${category}`));

    const pluralKeys = keys.filter(key => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });
});

describe('plural rules', () => {
  test('come from the polyfill, as on Hermes', () => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  });

  test.each([
    [0, '0 треков'],
    [1, '1 трек'],
    [2, '2 трека'],
    [5, '5 треков'],
    [11, '11 треков'],
    [21, '21 трек'],
    [22, '22 трека'],
    [112, '112 треков'],
  ])('select the Russian form for count %i: "%s"', (count, expected) => {
    const {t} = createI18n('ru');

    const text = t('trips.tripCount', {count, formattedCount: String(count)});

    expect(text).toBe(expected);
  });
});
