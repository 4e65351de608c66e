// Hermes has no Intl.PluralRules, without which i18next selects only "one" and "other".
import 'intl-pluralrules';
import {createInstance, type i18n, type ResourceLanguage} from 'i18next';
import type {Language} from '../domain/language';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import ptBR from './locales/pt-BR.json';
import ru from './locales/ru.json';
import zhHans from './locales/zh-Hans.json';

// English is the source language. The others are model-translated from it.
const RESOURCES: Record<Language, ResourceLanguage> = {
  en: {translation: en},
  de: {translation: de},
  es: {translation: es},
  fr: {translation: fr},
  'pt-BR': {translation: ptBR},
  ru: {translation: ru},
  ja: {translation: ja},
  'zh-Hans': {translation: zhHans},
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
