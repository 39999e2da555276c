import { hasPhotoSlot, MAX_PHOTO_COUNT } from './photos';

const EXTRA_PHOTO = { stepId: null, requirementId: null };
const REQUIRED_PHOTO = { stepId: 'mount', requirementId: 'unit' };
const steps = [{ id: 'mount', requirements: [{ id: 'unit', type: 'photo', required: true }] }];

function buildExtraPhotos(photoCount) {
  return Array.from({ length: photoCount }, () => EXTRA_PHOTO);
}

test('refuses an extra photo in the slot reserved for a required one', () => {
  const photos = buildExtraPhotos(MAX_PHOTO_COUNT - 1);

  expect(hasPhotoSlot({ steps, photos }, EXTRA_PHOTO)).toBe(false);
});

test('accepts a required photo in its reserved slot', () => {
  const photos = buildExtraPhotos(MAX_PHOTO_COUNT - 1);

  expect(hasPhotoSlot({ steps, photos }, REQUIRED_PHOTO)).toBe(true);
});

test('releases the reservation once the required photo is taken', () => {
  const photos = [REQUIRED_PHOTO, ...buildExtraPhotos(MAX_PHOTO_COUNT - 2)];

  expect(hasPhotoSlot({ steps, photos }, EXTRA_PHOTO)).toBe(true);
});

test('refuses any photo at the limit', () => {
  const photos = [REQUIRED_PHOTO, ...buildExtraPhotos(MAX_PHOTO_COUNT - 1)];

  expect(hasPhotoSlot({ steps, photos }, REQUIRED_PHOTO)).toBe(false);
});
