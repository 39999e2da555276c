import { type PhotoRequest, photoRequests } from '@/database/schema/evidence';
import { hasPhotoSlot, MAX_PHOTO_COUNT } from '@/domain/photos';

import type { ServiceContext } from '../context';
import { markOrderStarted } from '../orders/intervention';
import { assertOrderEditable, type OrderChange, runOrderTransaction } from '../orders/orderChange';
import { readChangedOrder } from '../orders/orderDetail';
import { RecordError } from '../recordError';
import { storeAttachment } from './attachmentStore';

export type PhotoSource = 'camera' | 'gallery';

async function assertPhotoSlot(change: OrderChange, request: PhotoRequest): Promise<void> {
  const { order } = change;
  if (!hasPhotoSlot(await readChangedOrder(change), request)) {
    throw new RecordError(
      'photo_limit',
      `Work order ${order.id} has no free slot within MAX_PHOTO_COUNT ${MAX_PHOTO_COUNT}`,
    );
  }
}

async function storePhoto(
  context: ServiceContext,
  request: PhotoRequest,
  uri: string,
): Promise<string> {
  const compressed = await context.platform.photos.compressPhoto(uri);
  const timestamp = context.clock.now().toISOString().replace(/\D/g, '');
  const file = { ...compressed, fileName: `${request.requirementId ?? 'photo'}-${timestamp}.jpg` };
  return storeAttachment(context, { ...request, kind: 'photo', file }, async (change) => {
    await assertPhotoSlot(change, request);
    if (request.stepId !== null) await markOrderStarted(change);
  });
}

async function clearPhotoRequest({ database }: ServiceContext): Promise<void> {
  await database.runTransaction((transaction) => transaction.delete(photoRequests));
}

/** Resolves to the id of the new attachment, or to null when the user cancels. */
export async function addPhoto(
  context: ServiceContext,
  { source, ...request }: PhotoRequest & { source: PhotoSource },
): Promise<string | null> {
  await runOrderTransaction(context, request.workOrderId, async (change) => {
    // Checked here as well as on saving, so that the picker does not open without a free slot.
    if (request.replacedAttachmentId === null) {
      assertOrderEditable(change.order);
      await assertPhotoSlot(change, request);
    }
    await change.transaction.delete(photoRequests);
    await change.transaction.insert(photoRequests).values(request);
  });

  try {
    const { photos } = context.platform;
    const result = source === 'camera' ? await photos.takePhoto() : await photos.pickPhoto();
    if (result.status === 'denied')
      throw new RecordError('camera_denied', 'The camera permission is denied');
    return result.status === 'picked' ? await storePhoto(context, request, result.uri) : null;
  } finally {
    await clearPhotoRequest(context);
  }
}

/**
 * Saves the photo taken while Android had killed the app. Resolves to the interrupted request even
 * if Android lost the photo, so that the user can be returned to its input.
 */
export async function recoverPendingPhoto(context: ServiceContext): Promise<PhotoRequest | null> {
  const request = await context.database.reader.select().from(photoRequests).get();
  if (!request) return null;
  try {
    const uri = await context.platform.photos.getPendingPhotoUri();
    if (uri !== null) await storePhoto(context, request, uri);
    return request;
  } finally {
    await clearPhotoRequest(context);
  }
}
