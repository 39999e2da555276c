import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Column, Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import type { PendingGroup } from '@/database/queries/pendingGroups';
import { usePendingGroups } from '@/hooks/usePendingGroups';
import { useSyncNow } from '@/hooks/useSync';
import { joinDetails } from '@/i18n/format';
import { useSessionStore } from '@/store/sessionStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { describeFiles, getPendingFiles } from './pendingGroups';

const MAX_LISTED_ORDER_COUNT = 3;

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = usePendingGroups();
  const signOut = useMutation({ mutationFn: useSessionStore((session) => session.signOut) });
  const orders = (query.data ?? []).filter((group) => group.workOrderId !== null);
  const count = orders.length;
  // An outbox that cannot be read gets the warning too.
  const isSynced = query.data?.length === 0;
  return (
    <ConfirmSheet
      isVisible={isVisible && !query.isPending}
      isDestructive
      tone="accent"
      icon={isSynced ? 'right-from-bracket' : 'triangle-exclamation'}
      title={
        isSynced ? t('settings.signOut.title') : t('settings.signOut.unsyncedTitle', { count })
      }
      message={
        isSynced ? t('settings.signOut.message') : t('settings.signOut.unsyncedMessage', { count })
      }
      confirmLabel={t('settings.signOut.action')}
      isLoading={signOut.isPending}
      onClose={onClose}
      onConfirm={() => signOut.mutate()}
    >
      {count > 0 && <UnsyncedOrderList orders={orders} />}
      {!isSynced && <SyncNowAction />}
    </ConfirmSheet>
  );
}

function UnsyncedOrderList({ orders }: { orders: PendingGroup[] }): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = orders.length - MAX_LISTED_ORDER_COUNT;

  function describeOrder(order: PendingGroup): string {
    const files = getPendingFiles(order);
    return joinDetails(
      order.orderNumber,
      files.length > 0
        ? describeFiles(files)
        : t('sync.queue.changeCount', { count: order.items.length + order.commandCount }),
    );
  }

  return (
    <Card variant="inset">
      {orders.slice(0, MAX_LISTED_ORDER_COUNT).map((order) => (
        <Row key={order.workOrderId} gap="sm">
          {order.plate !== null && <Plate plate={order.plate} />}
          <Column fill>
            <Text variant="caption" color="muted">
              {describeOrder(order)}
            </Text>
          </Column>
        </Row>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted">
          {t('settings.signOut.moreCount', { count: unlistedCount })}
        </Text>
      )}
    </Card>
  );
}

function SyncNowAction(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const sync = useSyncNow();
  return (
    <>
      {sync.isSuccess && (
        <Banner
          tone="accent"
          message={t(isOnline ? 'settings.signOut.stillUnsynced' : 'errors.unreachable')}
        />
      )}
      <Button label={t('sync.syncNow')} isLoading={sync.isPending} onPress={() => sync.mutate()} />
    </>
  );
}
