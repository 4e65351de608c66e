// Hermes has no Intl.PluralRules, without which i18next selects only "one" and "other".
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '../domain/language';
import de from './locales/de.json';
import {en} from './locales/en';
import ru from './locales/ru.json';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      de: {translation: de},
      ru: {translation: ru},
    },
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
