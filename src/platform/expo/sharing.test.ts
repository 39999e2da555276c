import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./paths', () => ({
  getStoredFile: (path) => ({ uri: `file:///${path}`, contentUri: `content://${path}` }),
}));

if (Platform.OS === 'android') {
  it('opens a file in the system viewer with permission to read it', async () => {
    await sharing.openFile('report.pdf', 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://report.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });
} else {
  it('opens a file through the share sheet', async () => {
    await sharing.openFile('report.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
  });
}

it('shares a file by its file URI', async () => {
  await sharing.shareFile('report.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.zip', { mimeType: 'application/zip' });
});
