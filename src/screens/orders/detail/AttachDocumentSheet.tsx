import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useLibraryDocuments } from '@/hooks/useReferenceData';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { formatFileSize, joinDetails } from '@/i18n/format';
import { attachLibraryDocument, attachPickedDocument } from '@/services/attachments/documents';
import type { OrderDetail } from '@/services/orders/orderDetail';

interface AttachDocumentSheetProps {
  detail: OrderDetail;
  onClose: () => void;
}

export function AttachDocumentSheet({ detail, onClose }: AttachDocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const filePicking = useServiceMutation(attachPickedDocument);
  const libraryAttaching = useServiceMutation(attachLibraryDocument);
  const workOrderId = detail.order.id;
  const attachedIds = detail.documents.map((document) => document.libraryDocumentId);
  const manuals = (useLibraryDocuments().data ?? []).filter(({ id }) => !attachedIds.includes(id));

  function pickFile(): void {
    filePicking.mutate(
      { workOrderId },
      { onSuccess: (attachmentId) => attachmentId !== null && onClose() },
    );
  }

  return (
    <BottomSheet
      isVisible
      icon="paperclip"
      title={t('orders.documents.attachTitle')}
      onClose={onClose}
    >
      <ErrorBanner error={filePicking.error ?? libraryAttaching.error} />
      <ListCard>
        <ListRow
          icon="folder-open"
          title={t('orders.documents.pickFile')}
          subtitle={t('orders.documents.pickFileHint')}
          isDisabled={filePicking.isPending}
          onPress={pickFile}
        />
      </ListCard>
      {manuals.length > 0 && (
        <>
          <SectionHeader title={t('orders.documents.library')} />
          <ListCard>
            {manuals.map((manual) => (
              <ListRow
                key={manual.id}
                icon="book"
                tone="info"
                title={manual.title}
                subtitle={joinDetails(formatFileSize(manual.sizeBytes), ...manual.deviceModels)}
                onPress={() =>
                  libraryAttaching.mutate(
                    { workOrderId, libraryDocumentId: manual.id },
                    { onSuccess: onClose },
                  )
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </BottomSheet>
  );
}
