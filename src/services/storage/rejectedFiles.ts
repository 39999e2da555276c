import type { Attachment } from '@/database/schema/evidence';
import { getRequirementPhotos } from '@/domain/photos';

import { attachPickedDocument } from '../attachments/documents';
import { addPhoto } from '../attachments/photos';
import type { ServiceContext } from '../context';
import type { OrderDetail } from '../orders/orderDetail';
import { findPhotoRequirement } from '../reports/shareableAttachments';

/** Whether the order still meets the completion rules without `attachment`. */
export function isAttachmentOptional(detail: OrderDetail, attachment: Attachment): boolean {
  if (attachment.kind === 'signature') return false;
  if (!findPhotoRequirement(detail, attachment)?.required) return true;
  return (
    getRequirementPhotos(detail.photos, attachment.stepId, attachment.requirementId).length > 1
  );
}

export function replaceAttachment(
  context: ServiceContext,
  attachment: Attachment,
): Promise<string | null> {
  const { id: replacedAttachmentId, workOrderId, stepId, requirementId } = attachment;
  if (attachment.kind !== 'photo')
    return attachPickedDocument(context, { workOrderId, replacedAttachmentId });
  return addPhoto(context, {
    workOrderId,
    stepId,
    requirementId,
    replacedAttachmentId,
    source: 'camera',
  });
}
