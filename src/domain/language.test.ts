import {findFormattingTag, findSystemLanguage} from './language';

test.each([
  [['de-CH'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['nl-BE', 'fr-BE', 'en-GB'], 'fr'],
  [['nl-NL'], 'en'],
])('the system languages %j select %s', (languageTags, expected) => {
  expect(findSystemLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', 'en-GB'],
  ['de', 'de'],
])('%s on a British device formats as %s', (language, expected) => {
  expect(findFormattingTag(language, ['en-GB'])).toBe(expected);
});
