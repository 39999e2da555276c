import { buildRequirement, buildStep } from '@/testing/builders';

import { listShareableAttachments } from './shareableAttachments';

const requirements = [
  buildRequirement({ id: 'plate', type: 'photo' }),
  buildRequirement({ id: 'position', type: 'photo', internal: true }),
];
const template = { steps: [buildStep({ id: 'mount', requirements })] };

test.each([
  [null, 'photos'],
  ['plate', 'photos'],
  ['position', 'internalPhotos'],
  ['unknown', 'internalPhotos'],
])('lists a photo with requirementId %s in group %s', (requirementId, expectedGroup) => {
  const photos = [{ stepId: requirementId && 'mount', requirementId }];

  const [photo] = listShareableAttachments({ template, photos, documents: [] });

  expect(photo.group).toBe(expectedGroup);
});
