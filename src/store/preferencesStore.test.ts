import { createFakePlatform } from '@/testing/platform';

import { loadPreferences, saveThemePreference, usePreferencesStore } from './preferencesStore';

test('restores the saved theme', async () => {
  const platform = createFakePlatform();
  await saveThemePreference(platform, 'dark');
  usePreferencesStore.setState(usePreferencesStore.getInitialState());

  await loadPreferences(platform);

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('follows the system theme when the settings cannot be read', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.settingsStore, 'getItem').mockRejectedValue(new Error('Unreadable'));

  await loadPreferences(platform);

  expect(usePreferencesStore.getState()).toEqual({ isLoaded: true, theme: 'system' });
});
