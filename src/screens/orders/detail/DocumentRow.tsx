import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Attachment } from '@/database/schema/evidence';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getErrorMessage } from '@/i18n/errorMessages';
import { formatFileSize, joinDetails } from '@/i18n/format';
import { deleteAttachment } from '@/services/attachments/attachmentStore';
import { openAttachment } from '@/services/attachments/openAttachment';

interface DocumentRowProps {
  document: Attachment;
  isReadOnly: boolean;
}

function getFileState(
  document: Attachment,
  isOpening: boolean,
): 'local' | 'downloading' | 'remote' {
  if (document.localUri !== null) return 'local';
  return isOpening ? 'downloading' : 'remote';
}

export function DocumentRow({ document, isReadOnly }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const opening = useServiceMutation(openAttachment);
  const deletion = useServiceMutation(deleteAttachment);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, workOrderId, fileName, sizeBytes } = document;
  const isPdf = document.mime === 'application/pdf';
  const subtitle = opening.error ? (
    <Text variant="caption" color="danger">
      {getErrorMessage(opening.error)}
    </Text>
  ) : (
    joinDetails(
      formatFileSize(sizeBytes),
      t(`orders.documents.fileState.${getFileState(document, opening.isPending)}`),
    )
  );
  return (
    <Row gap="none">
      <Column fill>
        <ListRow
          icon={isPdf ? 'file-pdf' : 'file-image'}
          tone={isPdf ? 'danger' : 'info'}
          title={fileName}
          subtitle={subtitle}
          trailing={isReadOnly ? undefined : false}
          onPress={() => opening.mutate(document)}
        />
      </Column>
      {!isReadOnly && (
        <IconButton
          isFlush
          icon="xmark"
          color="muted"
          accessibilityLabel={t('orders.documents.remove', { fileName })}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('orders.documents.removeTitle')}
        message={fileName}
        confirmLabel={t('common.remove')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={() => deletion.mutate({ workOrderId, attachmentId: id })}
      />
    </Row>
  );
}
