import type { Step } from '@/database/schema/library';
import type { PhotoTarget } from '@/domain/photos';
import { i18n } from '@/i18n';

export function getPhotoCaption(steps: readonly Step[], photo: PhotoTarget): string {
  const step = steps.find(({ id }) => id === photo.stepId);
  const requirement = step?.requirements.find(({ id }) => id === photo.requirementId);
  return requirement?.label ?? i18n.t('guide.photo.extra');
}
