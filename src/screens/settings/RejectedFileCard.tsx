import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Attachment } from '@/database/schema/evidence';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { deleteAttachment } from '@/services/attachments/attachmentStore';
import { findPhotoRequirement } from '@/services/reports/shareableAttachments';
import { isAttachmentOptional, replaceAttachment } from '@/services/storage/rejectedFiles';

import type { PendingFile } from './pendingGroups';

export function RejectedFileCard({
  file: { attachment, lastError },
}: {
  file: PendingFile;
}): ReactElement {
  const { t } = useTranslation();
  const { data: detail } = useWorkOrder(attachment.workOrderId);
  const replacement = useServiceMutation(replaceAttachment);
  const title = (detail && findPhotoRequirement(detail, attachment)?.label) ?? attachment.fileName;
  return (
    <Card variant="inset">
      <Column gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="danger">
          {getErrorCodeMessage(lastError)}
        </Text>
      </Column>
      <ErrorBanner error={replacement.error} />
      <Row gap="sm" align="stretch">
        {detail && isAttachmentOptional(detail, attachment) && (
          <RemoveButton attachment={attachment} />
        )}
        <Button
          flex={1}
          size="small"
          label={t('sync.file.replace')}
          isLoading={replacement.isPending}
          onPress={() => replacement.mutate(attachment)}
        />
      </Row>
    </Card>
  );
}

function RemoveButton({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const deletion = useServiceMutation(deleteAttachment);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: attachmentId, workOrderId, fileName } = attachment;
  return (
    <>
      <Button
        flex={1}
        variant="danger"
        size="small"
        label={t('common.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('sync.file.removeTitle')}
        message={t('sync.file.removeMessage', { fileName })}
        confirmLabel={t('sync.file.removeConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate({ workOrderId, attachmentId })}
      />
    </>
  );
}
