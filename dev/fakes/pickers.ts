import type { PhotoPickResult, PhotoService, TemporaryFile } from '@/platform';
import { getDocumentAsync } from 'expo-document-picker';

import { drawPhoto } from './drawPhoto';
import { createTemporaryFile, readBlob } from './files';
import { cameraPermission } from './permissions';

async function pickPhoto(): Promise<PhotoPickResult> {
  return { status: 'picked', uri: URL.createObjectURL(await drawPhoto()) };
}

export const photos: PhotoService = {
  takePhoto: async () =>
    (await cameraPermission.requestAccess()) ? pickPhoto() : { status: 'denied' },
  pickPhoto,
  getPendingPhotoUri: async () => null,
  // A drawn photo is already within the limits.
  compressPhoto: async (uri) => createTemporaryFile(await readBlob(uri), 'photo.jpg'),
};

export async function pickDocument(mimeTypes: readonly string[]): Promise<TemporaryFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
  const file = assets?.[0]?.file;
  return file ? createTemporaryFile(file, file.name) : null;
}
