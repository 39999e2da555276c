import { getLocales } from 'expo-localization';

import { i18n } from '.';
import { applyLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  { preference: 'system', phoneTags: ['fr-BE', 'en-GB'], expected: 'fr-BE' },
  { preference: 'system', phoneTags: ['de-CH', 'fr-CH', 'en-GB'], expected: 'fr-CH' },
  { preference: 'system', phoneTags: ['de-DE'], expected: 'en-DE' },
  { preference: 'system', phoneTags: ['fr'], expected: 'fr' },
  { preference: 'en', phoneTags: ['fr-FR'], expected: 'en-FR' },
  { preference: 'fr', phoneTags: ['en-US'], expected: 'fr-US' },
])(
  'resolves $preference with $phoneTags to $expected',
  async ({ preference, phoneTags, expected }) => {
    const subtags = phoneTags.map((tag) => tag.split('-'));
    getLocales.mockReturnValue(
      subtags.map(([languageCode, regionCode = null]) => ({ languageCode, regionCode })),
    );

    await applyLanguage(preference);

    expect(i18n.language).toBe(expected);
  },
);
