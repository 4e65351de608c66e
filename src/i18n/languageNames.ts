import type {Language} from '../domain/language';

/** Each language's own name, which its speakers recognize whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  ja: '日本語',
  'zh-Hans': '简体中文',
};
