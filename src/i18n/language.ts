import { getLocales } from 'expo-localization';

import { FALLBACK_LANGUAGE, i18n, type Language, LANGUAGES } from '.';

export type LanguagePreference = Language | 'system';

/** The region comes from the phone, so that English in France still puts the day first. */
function resolveLocale(preference: LanguagePreference): string {
  const phoneLocales = getLocales();
  const [phoneLanguage = FALLBACK_LANGUAGE] = phoneLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = preference === 'system' ? phoneLanguage : preference;
  const { regionCode } = phoneLocales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Every mounted component that calls `useTranslation` renders again. */
export async function applyLanguage(preference: LanguagePreference): Promise<void> {
  const locale = resolveLocale(preference);
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}
