import { create } from 'zustand';

import { LANGUAGES } from '@/i18n';
import { applyLanguage, type LanguagePreference } from '@/i18n/language';
import type { PlatformServices } from '@/platform';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

const THEME_KEY = 'theme';
const LANGUAGE_KEY = 'language';

interface Preferences {
  isLoaded: boolean;
  theme: ThemePreference;
  language: LanguagePreference;
}

export const usePreferencesStore = create<Preferences>()(() => ({
  isLoaded: false,
  theme: 'system',
  language: 'system',
}));

async function readPreference<Option extends string>(
  { settingsStore }: PlatformServices,
  key: string,
  options: readonly Option[],
): Promise<Option | 'system'> {
  // An unreadable preference must not keep the app on its splash screen.
  const storedValue = await settingsStore.getItem(key).catch(() => null);
  return options.find((option) => option === storedValue) ?? 'system';
}

export async function loadPreferences(platform: PlatformServices): Promise<void> {
  const [theme, language] = await Promise.all([
    readPreference(platform, THEME_KEY, THEME_PREFERENCES),
    readPreference(platform, LANGUAGE_KEY, LANGUAGE_PREFERENCES),
  ]);
  await applyLanguage(language);
  usePreferencesStore.setState({ isLoaded: true, theme, language });
}

export async function saveThemePreference(
  { settingsStore }: PlatformServices,
  theme: ThemePreference,
): Promise<void> {
  usePreferencesStore.setState({ theme });
  await settingsStore.setItem(THEME_KEY, theme);
}

export async function saveLanguagePreference(
  { settingsStore }: PlatformServices,
  language: LanguagePreference,
): Promise<void> {
  usePreferencesStore.setState({ language });
  await applyLanguage(language);
  await settingsStore.setItem(LANGUAGE_KEY, language);
}
