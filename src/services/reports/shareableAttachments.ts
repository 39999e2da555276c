import type { Attachment } from '@/database/schema/evidence';
import type { Requirement } from '@/database/schema/library';

import type { OrderDetail } from '../orders/orderDetail';

export const ATTACHMENT_GROUPS = ['photos', 'internalPhotos', 'documents'] as const;
export type AttachmentGroup = (typeof ATTACHMENT_GROUPS)[number];

export interface ShareableAttachment extends Attachment {
  group: AttachmentGroup;
  /** The label of the input that a photo answers. Null for an extra photo or a document. */
  label: string | null;
}

export function findPhotoRequirement(
  { template }: OrderDetail,
  photo: Attachment,
): Requirement | undefined {
  return template.steps
    .find((step) => step.id === photo.stepId)
    ?.requirements.find((requirement) => requirement.id === photo.requirementId);
}

/** Leaves out the signature, which must not circulate as a reusable image. */
export function listShareableAttachments(detail: OrderDetail): ShareableAttachment[] {
  const photos = detail.photos.map((photo): ShareableAttachment => {
    const requirement = findPhotoRequirement(detail, photo);
    // A photo for an input of another guide could show where the tracker is hidden.
    const isInternal = requirement?.internal ?? photo.requirementId !== null;
    const group = isInternal ? 'internalPhotos' : 'photos';
    return { ...photo, group, label: requirement?.label ?? null };
  });
  const documents = detail.documents.map((document): ShareableAttachment => ({
    ...document,
    group: 'documents',
    label: null,
  }));
  return [...photos, ...documents];
}
