import {createSelector} from '@reduxjs/toolkit';
import {
  findFormattingTag,
  findSystemLanguage,
  type Language,
} from '../../domain/language';
import {createFormatter} from '../../i18n/createFormatter';
import {createI18n} from '../../i18n/createI18n';
import {selectDeviceLocale} from '../slices/deviceSlice';
import {selectSettings} from '../slices/settingsSlice';
import type {RootState} from '../types';

export const selectSystemLanguage = createSelector(selectDeviceLocale, locale =>
  findSystemLanguage(locale.languageTags),
);

function selectLanguage(state: RootState): Language {
  return selectSettings(state).locale ?? selectSystemLanguage(state);
}

const selectFormattingTag = createSelector(
  selectLanguage,
  selectDeviceLocale,
  (language, locale) => findFormattingTag(language, locale.languageTags),
);

export const selectI18n = createSelector(selectLanguage, createI18n, {
  // The check calls the result function with `{}`, which is not a language.
  devModeChecks: {identityFunctionCheck: 'never'},
});

export const selectFormatter = createSelector(
  selectI18n,
  selectFormattingTag,
  (state: RootState) => selectSettings(state).speedUnit,
  (state: RootState) => selectDeviceLocale(state).uses24HourClock,
  ({t}, languageTag, speedUnit, uses24HourClock) =>
    createFormatter({t, languageTag, speedUnit, uses24HourClock}),
);
