import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentPreview } from '@/components/AttachmentPreview';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Layout';
import { CameraAccessSheet } from '@/components/photos/CameraAccessSheet';
import { usePhotoCapture } from '@/components/photos/usePhotoCapture';
import { Text } from '@/components/Text';
import type { Attachment } from '@/database/schema/evidence';
import { getRequirementPhotos } from '@/domain/photos';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { deleteAttachment } from '@/services/attachments/attachmentStore';
import { attachPickedDocument } from '@/services/attachments/documents';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { findPhotoRequirement } from '@/services/reports/shareableAttachments';

import type { PendingFile } from './pendingGroups';
import { useAttachmentTitle } from './useAttachmentTitle';

/** Whether the order still meets the completion rules without `attachment`. */
function isAttachmentOptional(detail: OrderDetail, attachment: Attachment): boolean {
  const { kind, stepId, requirementId } = attachment;
  if (kind === 'signature') return false;
  if (!findPhotoRequirement(detail, attachment)?.required) return true;
  return getRequirementPhotos(detail.photos, stepId, requirementId).length > 1;
}

export function RejectedFileCard({
  file: { attachment, lastError },
}: {
  file: PendingFile;
}): ReactElement {
  const { t } = useTranslation();
  const { id: replacedAttachmentId, workOrderId, kind, stepId, requirementId } = attachment;
  const navigation = useRootNavigation();
  const { data: detail, isPending } = useWorkOrder(workOrderId);
  const capture = usePhotoCapture({ workOrderId, stepId, requirementId, replacedAttachmentId });
  const picking = useServiceMutation(attachPickedDocument);
  const title = useAttachmentTitle(attachment);

  function replaceFile(): void {
    if (kind === 'photo') capture.openCamera();
    else if (kind === 'signature') navigation.navigate('Signature', { workOrderId });
    else picking.mutate({ workOrderId, replacedAttachmentId });
  }

  return (
    <Card variant="inset">
      <Row>
        <AttachmentPreview attachment={attachment} />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="danger">
            {getErrorCodeMessage(lastError)}
          </Text>
        </Column>
      </Row>
      <ErrorBanner error={capture.error ?? picking.error} />
      {!isPending && (
        <ButtonRow>
          {detail && isAttachmentOptional(detail, attachment) && (
            <RemoveButton attachment={attachment} />
          )}
          <Button
            flex={1}
            size="small"
            label={t('sync.file.replace')}
            isLoading={capture.pendingSource !== null || picking.isPending}
            onPress={replaceFile}
          />
        </ButtonRow>
      )}
      <CameraAccessSheet capture={capture} />
    </Card>
  );
}

function RemoveButton({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const deletion = useServiceMutation(deleteAttachment);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: attachmentId, workOrderId } = attachment;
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
        message={t('sync.file.removeMessage')}
        confirmLabel={t('sync.file.removeConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate({ workOrderId, attachmentId })}
      />
    </>
  );
}
