import i18next, { type ParseKeys } from 'i18next';
import memoize from 'lodash/memoize';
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

// Each `useTranslation` asks for a `t` of its own, whose every call copies all of i18next's settings. With one
// language they can share one, which looks up a string without values only once.
const fixedText = memoize((key: TextKey) => i18next.t(key));
const sharedT = (key: TextKey, values?: Record<string, unknown>) =>
  values ? i18next.t(key, values) : fixedText(key);
Object.assign(i18next, { getFixedT: () => sharedT });
