import { getErrorCode } from '@/api/errors';
import {
  listGuideImageUrls,
  listMountingPhotoKeys,
  listPrefetchAttachmentIds,
} from '@/database/sync/files';

import type { SyncContext } from '../context';
import { downloadAttachment, downloadGuideImage, getMediaUrlPath } from './downloads';

const PREFETCH_RETRY_DELAY_MS = 120_000;

/** Downloads what unfinished orders need offline. Resolves to a delay if a retry is needed. */
export async function prefetchFiles(context: SyncContext): Promise<number | null> {
  const imageUrls = [
    ...(await listGuideImageUrls(context.database.reader)),
    ...(await listMountingPhotoKeys(context.database.reader)).map(getMediaUrlPath),
  ];
  const attachmentIds = await listPrefetchAttachmentIds(context.database.reader);
  const downloads = [
    ...imageUrls.map((imageUrl) => () => downloadGuideImage(context, imageUrl)),
    ...attachmentIds.map((attachmentId) => () => downloadAttachment(context, attachmentId)),
  ];

  let retryDelayMs: number | null = null;
  for (const download of downloads) {
    try {
      await download();
    } catch (error) {
      retryDelayMs = PREFETCH_RETRY_DELAY_MS;
      if (getErrorCode(error) === 'unreachable') break;
    }
  }
  return retryDelayMs;
}
