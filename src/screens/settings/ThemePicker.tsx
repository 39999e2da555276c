import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { IconName } from '@/components/Icon';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import {
  saveThemePreference,
  THEME_PREFERENCES,
  type ThemePreference,
  usePreferencesStore,
} from '@/store/preferencesStore';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'circle-half-stroke',
  light: 'sun',
  dark: 'moon',
};

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = usePreferencesStore((preferences) => preferences.theme);
  const saving = useServiceMutation(({ platform }, theme: ThemePreference) =>
    saveThemePreference(platform, theme),
  );
  return (
    <>
      <ChipRow accessibilityLabel={t('settings.theme.title')}>
        {THEME_PREFERENCES.map((theme) => (
          <Chip
            key={theme}
            icon={THEME_ICONS[theme]}
            label={t(`settings.theme.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => saving.mutate(theme)}
          />
        ))}
      </ChipRow>
      <ErrorBanner error={saving.error} />
    </>
  );
}
