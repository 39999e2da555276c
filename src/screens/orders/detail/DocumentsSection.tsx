import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ReportSheet } from '@/components/ReportSheet';
import { SectionHeader } from '@/components/SectionHeader';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { AttachDocumentSheet } from './AttachDocumentSheet';
import { DocumentRow } from './DocumentRow';

export function DocumentsSection({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const [visibleSheet, setVisibleSheet] = useState<'attach' | 'report' | null>(null);
  const { order, documents, isReadOnly } = detail;
  const isSynced = detail.status === 'synced';
  const attachAction = {
    icon: 'plus',
    label: t('orders.documents.attach'),
    accessibilityLabel: t('orders.documents.attachTitle'),
    onPress: () => setVisibleSheet('attach'),
  } as const;
  return (
    <>
      <SectionHeader
        title={t('orders.documents.title')}
        action={isReadOnly ? undefined : attachAction}
      />
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} isReadOnly={isReadOnly} />
        ))}
        <ListRow
          icon="share-nodes"
          title={t('orders.documents.export')}
          subtitle={t(
            isSynced ? 'orders.documents.exportHint' : 'orders.documents.exportUnavailable',
          )}
          isDisabled={!isSynced}
          onPress={() => setVisibleSheet('report')}
        />
      </ListCard>
      {visibleSheet === 'attach' && (
        <AttachDocumentSheet detail={detail} onClose={() => setVisibleSheet(null)} />
      )}
      <ReportSheet
        workOrderId={order.id}
        isVisible={visibleSheet === 'report'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
