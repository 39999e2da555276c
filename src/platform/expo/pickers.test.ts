import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { photos, pickDocument } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({}));

const imagePicker = jest.mocked(ImagePicker);
const PHOTO_URI = 'file:///cache/photo.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };

afterEach(() => jest.useRealTimers());

it('returns the photo that the camera took', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photos.takePhoto()).toEqual({ status: 'picked', uri: PHOTO_URI });
});

it('does not open the camera when its permission is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.takePhoto()).toEqual({ status: 'denied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled gallery', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toEqual({ status: 'cancelled' });
});

it('holds the result back during the dismissal animation of iOS', async () => {
  jest.useFakeTimers();
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResult = jest.fn();

  photos.pickPhoto().then(onResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it.each([
  [PICKED_RESULT, PHOTO_URI],
  [{ code: 'ERR_FAILED_TO_READ_FILE' }, null],
  [null, null],
])('converts the pending result %j to %s', async (result, expectedUri) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photos.getPendingPhotoUri()).toBe(expectedUri);
});

it('measures a document whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'copy.pdf');
  file.write('12345');
  const asset = { uri: file.uri, name: 'Manual.pdf', mimeType: 'application/pdf' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickDocument(['application/pdf'])).toEqual({
    uri: file.uri,
    fileName: 'Manual.pdf',
    mime: 'application/pdf',
    sizeBytes: 5,
  });
});

it('returns null for a cancelled document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument(['application/pdf'])).toBeNull();
});
