import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { AttachDocumentSheet } from './AttachDocumentSheet';
import { DocumentRow } from './DocumentRow';

export function DocumentsSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { order, documents, isReadOnly } = detail;
  // Once the order has synced, Export is the screen's primary action.
  const isExportPending = detail.status !== 'synced' && order.cancelledAt === null;
  if (documents.length === 0 && !isExportPending) return null;

  const attachAction = {
    icon: 'plus',
    label: t('orders.documents.attach'),
    accessibilityLabel: t('orders.documents.attachTitle'),
    onPress: () => setIsSheetVisible(true),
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
        {isExportPending && (
          <ListRow
            isDisabled
            icon="share-nodes"
            title={t('orders.documents.export')}
            subtitle={t('orders.documents.exportUnavailable')}
          />
        )}
      </ListCard>
      {isSheetVisible && (
        <AttachDocumentSheet detail={detail} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
