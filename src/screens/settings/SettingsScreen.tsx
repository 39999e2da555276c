import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBanner } from '@/components/SyncBanner';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { LanguagePicker } from './LanguagePicker';
import { SignOutSheet } from './SignOutSheet';
import { StorageCard } from './StorageCard';
import { SyncStatusCard } from './SyncStatusCard';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { user, platform } = useServiceContext();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <ListCard>
        <ListRow icon="user" title={user.displayName} subtitle={user.email} />
        <ListRow
          icon="key"
          tone="neutral"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>

      <SectionHeader
        title={t('sync.title')}
        action={{ label: t('settings.syncDetails'), onPress: () => navigation.navigate('Sync') }}
      />
      <SyncStatusCard />
      <SyncBanner />

      <SectionHeader title={t('settings.storage.title')} />
      <StorageCard />

      <SectionHeader title={t('settings.theme.title')} />
      <ThemePicker />

      <SectionHeader title={t('settings.language.title')} />
      <LanguagePicker />

      <Button
        variant="danger"
        icon="right-from-bracket"
        label={t('settings.signOut.action')}
        onPress={() => setIsSignOutVisible(true)}
      />
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version: platform.appVersion })}
      </Text>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
