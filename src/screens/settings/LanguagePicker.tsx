import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { Language } from '@/i18n';
import type { LanguagePreference } from '@/i18n/language';
import {
  LANGUAGE_PREFERENCES,
  saveLanguagePreference,
  usePreferencesStore,
} from '@/store/preferencesStore';

// Never translated, so that a user can find their language while another one is selected.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  const saving = useServiceMutation(({ platform }, language: LanguagePreference) =>
    saveLanguagePreference(platform, language),
  );
  return (
    <>
      <ChipRow accessibilityLabel={t('settings.language.title')}>
        {LANGUAGE_PREFERENCES.map((language) => (
          <Chip
            key={language}
            label={language === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => saving.mutate(language)}
          />
        ))}
      </ChipRow>
      <ErrorBanner error={saving.error} />
    </>
  );
}
