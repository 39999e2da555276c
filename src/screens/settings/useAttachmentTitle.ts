import { useTranslation } from 'react-i18next';

import { getPhotoCaption } from '@/components/photos/photoCaption';
import type { Attachment } from '@/database/schema/evidence';
import { useWorkOrder } from '@/hooks/useWorkOrder';

/** The generated file name of a photo or a signature means nothing to the user. */
export function useAttachmentTitle(attachment: Attachment): string {
  const { t } = useTranslation();
  const { data: detail } = useWorkOrder(attachment.workOrderId);
  if (attachment.kind === 'signature') return t('completion.signature.label');
  if (attachment.kind !== 'photo') return attachment.fileName;
  return detail ? getPhotoCaption(detail.template.steps, attachment) : t('sync.file.photo');
}
