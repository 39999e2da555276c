import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '@/platform';

import { getStoredFile } from './paths';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(path: string, mime: string): Promise<void> {
  await shareAsync(getStoredFile(path).uri, { mimeType: mime });
}

async function startViewerActivity(path: string, mime: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: getStoredFile(path).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const sharing: FileSharing = {
  openFile: Platform.OS === 'android' ? startViewerActivity : shareFile,
  shareFile,
};
