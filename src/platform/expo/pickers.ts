import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoPickResult, PhotoService, TemporaryFile } from '@/platform';

import { compressPhoto } from './compressPhoto';
import { cameraPermission } from './permissions';

// Full quality leaves compressPhoto as the only lossy step.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  const asset = result.assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

export const photos: PhotoService = {
  takePhoto: async () => {
    if (!(await cameraPermission.requestAccess())) return { status: 'denied' };
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  },
  pickPhoto: async () => convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
  getPendingPhotoUri: async () => {
    const result = await getPendingResultAsync();
    if (!result || 'code' in result) return null;
    return result.assets?.[0]?.uri ?? null;
  },
  compressPhoto,
};

export async function pickDocument(mimeTypes: readonly string[]): Promise<TemporaryFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    fileName: asset.name,
    mime: asset.mimeType ?? 'application/octet-stream',
    // Some document providers report no size.
    sizeBytes: new File(asset.uri).size,
  };
}
