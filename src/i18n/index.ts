// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { selfInstall as enSelfInstall } from './en/selfInstall';
import { fr } from './fr';
import { selfInstall as frSelfInstall } from './fr/selfInstall';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];
export const FALLBACK_LANGUAGE: Language = 'en';

export const i18n = createInstance({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: {
    en: { translation: en, selfInstall: enSelfInstall },
    fr: { translation: fr, selfInstall: frSelfInstall },
  } satisfies Record<Language, object>,
  defaultNS: 'translation',
  // The selfInstall namespace holds only the texts that differ.
  fallbackNS: 'translation',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "A & B".
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
