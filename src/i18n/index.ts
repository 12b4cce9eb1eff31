// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';
import { useSettingsStore } from '../stores/settingsStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: useSettingsStore.getState().language,
  initAsync: false,
  // React Native renders text as text.
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
