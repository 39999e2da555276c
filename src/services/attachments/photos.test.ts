import { MAX_PHOTO_COUNT } from '@/domain/photos';
import { createTestContext } from '@/testing/createTestContext';
import { insertAttachment, insertOrder, listOutboxItems } from '@/testing/insertRecords';

import { deleteAttachment } from './attachmentStore';
import { addPhoto, recoverPendingPhoto } from './photos';
import { readWorkOrder } from '../orders/orderDetail';

const TARGET = { stepId: 'power', requirementId: 'joints' };

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context, { progress: 'in_progress' });
});

function takePhoto(overrides = {}) {
  const request = { ...TARGET, workOrderId: order.id, replacedAttachmentId: null };
  return addPhoto(context, { ...request, source: 'camera', ...overrides });
}

async function listPhotos() {
  return (await readWorkOrder(context, order.id)).photos;
}

function insertMaximumPhotos() {
  return Promise.all(
    Array.from({ length: MAX_PHOTO_COUNT }, () => insertAttachment(context, order)),
  );
}

test('stores the file in the media directory', async () => {
  await takePhoto();

  const [photo] = await listPhotos();
  expect(await context.platform.files.computeSha256(photo.localUri)).toBe(photo.sha256);
});

test('enqueues the metadata before the upload', async () => {
  const entityId = await takePhoto();

  expect(await listOutboxItems(context)).toMatchObject([
    { entity: 'attachment', entityId, payload: TARGET },
    { entity: 'file', entityId },
  ]);
});

test('stores nothing when the user cancels', async () => {
  context.platform.fake.isPhotoPickCancelled = true;

  await takePhoto();

  expect(await listPhotos()).toEqual([]);
});

test('reports a denied camera permission', async () => {
  context.platform.fake.cameraPermission = 'denied';

  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('refuses a photo past the limit before opening the camera', async () => {
  await insertMaximumPhotos();
  const openCamera = jest.spyOn(context.platform.photos, 'takePhoto');

  await expect(takePhoto()).rejects.toMatchObject({ code: 'photo_limit' });

  expect(openCamera).not.toHaveBeenCalled();
});

test('accepts a retake at the limit', async () => {
  const [photo] = await insertMaximumPhotos();

  await takePhoto({ replacedAttachmentId: photo.id });

  expect(await listPhotos()).toHaveLength(MAX_PHOTO_COUNT);
});

test('keeps the first photo when its retake cannot be written', async () => {
  const id = await takePhoto();
  jest.spyOn(context.platform.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(takePhoto({ replacedAttachmentId: id })).rejects.toThrow('ENOSPC');

  expect(await listPhotos()).toMatchObject([{ id }]);
});

test('deletes the file with its attachment', async () => {
  await deleteAttachment(context, { workOrderId: order.id, attachmentId: await takePhoto() });

  expect(context.platform.fake.storedFiles.size).toBe(0);
});

test('recovers the photo taken while the app was killed', async () => {
  await new Promise((resolve) => {
    context.platform.photos.takePhoto = () => new Promise(() => resolve());
    takePhoto();
  });
  context.platform.fake.pendingPhotoUri = context.platform.fake.createPhoto().uri;

  await recoverPendingPhoto(context);

  expect(await listPhotos()).toMatchObject([TARGET]);
});

test('has nothing to recover after a finished capture', async () => {
  await takePhoto();

  expect(await recoverPendingPhoto(context)).toBeNull();
});

describe('on a completed order', () => {
  beforeEach(async () => {
    order = await insertOrder(context, { progress: 'completed' });
  });

  test('refuses a retake and leaves no file behind', async () => {
    const { id } = await insertAttachment(context, order);

    await expect(takePhoto({ replacedAttachmentId: id })).rejects.toMatchObject({
      code: 'order_read_only',
    });

    expect(context.platform.fake.storedFiles.size).toBe(0);
  });

  test('replaces a photo that the server refused', async () => {
    const refused = await insertAttachment(context, order, { uploadState: 'failed' });

    const id = await takePhoto({ replacedAttachmentId: refused.id });

    expect(await listPhotos()).toMatchObject([{ id, uploadState: 'pending' }]);
  });
});
