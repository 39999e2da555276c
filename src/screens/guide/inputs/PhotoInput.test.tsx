import { screen } from '@testing-library/react-native';

import { photoRequests } from '@/database/schema/evidence';
import { MAX_PHOTO_COUNT } from '@/domain/photos';
import { buildRequirement } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertAttachment, insertRow } from '@/testing/insertRecords';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { insertGuideOrder, renderGuide } from '@/testing/renderGuide';

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  const requirements = [buildRequirement({ id: 'joints', type: 'photo', label: 'Joints' })];
  order = await insertGuideOrder(context, { requirements });
});

function findThumbnail() {
  return screen.findByRole('button', { name: 'View: Joints' });
}

test('enables Next once the photo is taken', async () => {
  await renderGuide(context, order);

  await pressButton('Take photo');

  await findThumbnail();
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('explains the camera permission before requesting it', async () => {
  context.platform.fake.cameraPermission = 'undetermined';
  await renderGuide(context, order);

  await pressButton('Take photo');

  await screen.findByText('Photos prove the work');
  expect(context.platform.fake.cameraPermission).toBe('undetermined');
});

test('takes the photo from the gallery when the camera is denied', async () => {
  context.platform.fake.cameraPermission = 'denied';
  await renderGuide(context, order);

  await pressButton('Take photo');
  await pressButton('Choose from gallery');

  expect(await findThumbnail()).toBeOnTheScreen();
});

test('opens Settings when the camera is denied', async () => {
  context.platform.fake.cameraPermission = 'denied';
  await renderGuide(context, order);

  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(context.platform.fake.openSettingsCount).toBe(1);
});

test('explains the photo limit', async () => {
  for (let index = 0; index < MAX_PHOTO_COUNT; index++) await insertAttachment(context, order);
  await renderGuide(context, order);

  await pressButton('Take photo');

  expect(await screen.findByText(/An order holds 20 photos/)).toBeOnTheScreen();
});

test('empties the input when its photo is deleted in the viewer', async () => {
  await renderGuide(context, order);
  await pressButton('Take photo');

  await pressButton('View: Joints');
  await pressButton('Delete');
  await pressButton('Delete photo');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('reopens the step with the photo taken while the app was killed', async () => {
  const { fake } = context.platform;
  await insertRow(context, photoRequests, {
    workOrderId: order.id,
    stepId: 'power',
    requirementId: 'joints',
  });
  fake.pendingPhotoUri = fake.createPhoto().uri;

  await renderApp(context);

  expect(await findThumbnail()).toBeOnTheScreen();
});
