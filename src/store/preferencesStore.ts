import { create } from 'zustand';

import type { PlatformServices } from '@/platform';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const THEME_KEY = 'theme';

interface Preferences {
  isLoaded: boolean;
  theme: ThemePreference;
}

export const usePreferencesStore = create<Preferences>()(() => ({
  isLoaded: false,
  theme: 'system',
}));

export async function loadPreferences({ settingsStore }: PlatformServices): Promise<void> {
  // An unreadable preference must not keep the app on its splash screen.
  const storedTheme = await settingsStore.getItem(THEME_KEY).catch(() => null);
  const theme = THEME_PREFERENCES.find((preference) => preference === storedTheme) ?? 'system';
  usePreferencesStore.setState({ isLoaded: true, theme });
}

export async function saveThemePreference(
  { settingsStore }: PlatformServices,
  theme: ThemePreference,
): Promise<void> {
  usePreferencesStore.setState({ theme });
  await settingsStore.setItem(THEME_KEY, theme);
}
