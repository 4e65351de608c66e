export const LANGUAGES = [
  'en',
  'de',
  'es',
  'fr',
  'pt-BR',
  'ru',
  'ja',
  'zh-Hans',
] as const;

export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  uses24HourClock: boolean;
}

function hasSameLanguageCode(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}

/** Returns the first supported language in `languageTags`, or English. */
export function findSystemLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => hasSameLanguageCode(language, tag)),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Returns the device's regional variant of `language`, so that en-GB keeps day-first dates. */
export function findFormattingTag(
  language: Language,
  languageTags: string[],
): string {
  return (
    languageTags.find(tag => hasSameLanguageCode(language, tag)) ?? language
  );
}
