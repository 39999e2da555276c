import type { RequirementRule } from './requirements';

export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTO_BYTES = 2_000_000;

/** The input that a photo answers. Both ids are null for an extra photo of the order. */
export interface PhotoTarget {
  stepId: string | null;
  requirementId: string | null;
}

interface PhotoInventory {
  steps: readonly { id: string; requirements: readonly RequirementRule[] }[];
  photos: readonly PhotoTarget[];
}

export function getRequirementPhotos<Photo extends PhotoTarget>(
  photos: readonly Photo[],
  stepId: string | null,
  requirementId: string | null,
): Photo[] {
  return photos.filter((photo) => photo.stepId === stepId && photo.requirementId === requirementId);
}

function getMissingRequiredPhotos({ steps, photos }: PhotoInventory): PhotoTarget[] {
  return steps.flatMap((step) =>
    step.requirements
      .filter((requirement) => requirement.type === 'photo' && requirement.required)
      .filter((requirement) => getRequirementPhotos(photos, step.id, requirement.id).length === 0)
      .map((requirement) => ({ stepId: step.id, requirementId: requirement.id })),
  );
}

/** Each required photo not yet taken reserves a slot, so optional ones cannot block completion. */
export function hasPhotoSlot(inventory: PhotoInventory, target: PhotoTarget): boolean {
  const reservedCount = getMissingRequiredPhotos(inventory).filter(
    ({ stepId, requirementId }) =>
      stepId !== target.stepId || requirementId !== target.requirementId,
  ).length;
  return inventory.photos.length + reservedCount < MAX_PHOTO_COUNT;
}
