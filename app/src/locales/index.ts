import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

// Hermes has no Intl.PluralRules. For a code without a region i18next then uses one/other, which suits English.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React draws values as text; names must neither be escaped nor read as further placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
