// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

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
  resources: { en: { translation: en }, fr: { translation: fr } } satisfies Record<
    Language,
    object
  >,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "A & B".
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
