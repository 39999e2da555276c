import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDismissNotice, useSyncNotices } from '@/hooks/useSync';

export function OrderNotices(): ReactNode {
  const { t } = useTranslation();
  const dismissal = useDismissNotice();
  return useSyncNotices().data?.map((notice) => (
    <Banner
      key={`${notice.workOrderId}:${notice.kind}`}
      tone="info"
      icon="circle-info"
      message={t(`orders.notices.${notice.kind}`, {
        order: notice.orderNumber ?? t('orders.notices.unnumbered'),
      })}
      action={{ label: t('orders.dismiss'), onPress: () => dismissal.mutate(notice) }}
    />
  ));
}
