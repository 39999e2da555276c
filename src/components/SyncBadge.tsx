import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SyncIndicatorState, useSyncIndicator } from '@/hooks/useSyncIndicator';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { sizes, type Tone } from '@/theme';

import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export const SYNC_INDICATOR_STYLES: Record<SyncIndicatorState, { icon: IconName; tone: Tone }> = {
  up_to_date: { icon: 'cloud', tone: 'success' },
  pending: { icon: 'cloud-arrow-up', tone: 'accent' },
  syncing: { icon: 'arrows-rotate', tone: 'info' },
  offline: { icon: 'plane', tone: 'neutral' },
  expired: { icon: 'user-lock', tone: 'accent' },
  error: { icon: 'triangle-exclamation', tone: 'danger' },
};

export const SyncBadge = memo(function SyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const indicator = useSyncIndicator();
  if (!indicator) return null;

  const { state, pendingOrderCount } = indicator;
  const label =
    pendingOrderCount > 0
      ? t('sync.badge.pendingCount', { count: pendingOrderCount })
      : t(`sync.badge.${state}`);
  const isWaitingOffline = state === 'offline' && pendingOrderCount > 0;
  return (
    <Touchable
      aria-label={t('sync.badge.label', { status: label })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.touchTarget}
    >
      <Badge label={label} {...SYNC_INDICATOR_STYLES[isWaitingOffline ? 'pending' : state]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
