import type { FileStore } from '@/platform';

import type { ApiClient } from './client';
import type { UploadResult } from './types';

/** Restarted by each progress event, so a slow upload is not cut off. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

export interface MediaUpload {
  attachmentId: string;
  path: string;
  mime: string;
  onProgress: (sentFraction: number) => void;
}

export function uploadMedia(
  api: ApiClient,
  files: FileStore,
  upload: MediaUpload,
): Promise<UploadResult> {
  const { attachmentId, path, mime, onProgress } = upload;
  return api.sendRequest({
    call: async (_http, init, restartTimeout) => {
      const response = await files.uploadFile({
        ...init,
        url: `${api.baseUrl}/media`,
        path,
        mime,
        fieldName: 'file',
        fields: { attachmentId },
        onProgress: (sentBytes, totalBytes) => {
          if (init.signal.aborted) return;
          restartTimeout();
          if (totalBytes > 0) onProgress(sentBytes / totalBytes);
        },
      });
      const body: unknown = JSON.parse(response.body);
      return { response, data: body as UploadResult, error: body };
    },
    expectedKey: 'remoteKey',
    timeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
  });
}

/** `urlPath` is relative to the API, and `path` to the `FileStore`. */
export async function downloadMedia(
  api: ApiClient,
  files: FileStore,
  { urlPath, path }: { urlPath: string; path: string },
): Promise<void> {
  await api.sendRequest({
    call: async (_http, init) => {
      const response = await files.downloadFile({ ...init, url: `${api.baseUrl}${urlPath}`, path });
      // A download exposes no error body, so the error is derived from its status.
      const message = `GET ${urlPath} returned status ${response.status}`;
      return { response, error: { code: 'download_failed', message } };
    },
    expectedKey: null,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}
