import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPickResult, PhotoService, TemporaryFile } from '@/platform';

import { compressPhoto } from './compressPhoto';
import { cameraPermission } from './permissions';

// Full quality leaves compressPhoto as the only lossy step.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const IOS_DISMISSAL_DURATION_MS = 600;

async function runPicker(launchPicker: typeof launchCameraAsync): Promise<PhotoPickResult> {
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  // On iOS the result arrives before the picker has closed, and no event follows. UIKit cannot
  // dismiss a Modal under a closing picker, so a caller that closed one now would leave it stuck.
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

export const photos: PhotoService = {
  takePhoto: async () => {
    if (!(await cameraPermission.requestAccess())) return { status: 'denied' };
    return runPicker(launchCameraAsync);
  },
  pickPhoto: () => runPicker(launchImageLibraryAsync),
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
