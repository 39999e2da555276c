import { i18n } from '@/i18n';
import { createFakePlatform } from '@/testing/platform';

import {
  loadPreferences,
  saveLanguagePreference,
  saveThemePreference,
  usePreferencesStore,
} from './preferencesStore';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

test('restores the saved theme', async () => {
  const platform = createFakePlatform();
  await saveThemePreference(platform, 'dark');
  usePreferencesStore.setState(usePreferencesStore.getInitialState());

  await loadPreferences(platform);

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('restores and applies the saved language', async () => {
  const platform = createFakePlatform();
  await saveLanguagePreference(platform, 'fr');
  await loadPreferences(createFakePlatform());

  await loadPreferences(platform);

  expect(usePreferencesStore.getState().language).toBe('fr');
  expect(i18n.t('common.cancel')).toBe('Annuler');
});

test('follows the system when the settings cannot be read', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.settingsStore, 'getItem').mockRejectedValue(new Error('Unreadable'));

  await loadPreferences(platform);

  expect(usePreferencesStore.getState()).toEqual({
    isLoaded: true,
    theme: 'system',
    language: 'system',
  });
});
