import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { LiveDeviceState } from '@/hooks/useDeviceState';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { formatRecentTime } from '../devices/deviceText';
import type { DeviceSelection } from '../devices/LinkedDeviceLoader';
import { SetupMessageButton } from '../devices/SetupMessageButton';

export function ConnectionBadge({ state, isReading, error }: LiveDeviceState): ReactElement | null {
  const { t } = useTranslation();
  // The stored state says nothing about the present while the server cannot be reached.
  if (error) return null;
  if (state?.connection === 'online') {
    return <Badge icon="signal" tone="success" label={t('configure.connection.online')} />;
  }
  if (isReading || !state) {
    return <Badge icon="rotate" tone="neutral" label={t('configure.connection.reading')} />;
  }
  return <Badge icon="link-slash" tone="accent" label={t('configure.connection.offline')} />;
}

export function ConnectionBanner({
  state,
  isReading,
  error,
  selection,
}: LiveDeviceState & { selection: DeviceSelection }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  if (!isOnline) {
    return <Banner tone="neutral" icon="plane" message={t('configure.connection.phoneOffline')} />;
  }
  if (error) return <ErrorBanner error={error} />;
  if (isReading || !state || state.connection === 'online') return null;
  const message =
    state.lastSeenAt === null
      ? t('configure.connection.neverConnected')
      : t('configure.connection.lastSeen', { time: formatRecentTime(state.lastSeenAt) });
  return (
    <>
      <Banner tone="accent" message={message} />
      <SetupMessageButton {...selection} />
    </>
  );
}
