import TextRecognition from '@react-native-ml-kit/text-recognition';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { scanner } from './scanner';

const IMAGE_URI = 'file:///cache/label.jpg';

function renderScanner() {
  const ref = createRef();
  const onBarcodeScanned = jest.fn();
  render(<scanner.ScannerView ref={ref} isTorchOn={false} onBarcodeScanned={onBarcodeScanned} />);
  return { ref, onBarcodeScanned, camera: screen.UNSAFE_getByType(CameraView) };
}

it('reports the data of a barcode', () => {
  const { camera, onBarcodeScanned } = renderScanner();

  fireEvent(camera, 'barcodeScanned', { type: 'code128', data: '490154203237518' });

  expect(onBarcodeScanned).toHaveBeenCalledWith('490154203237518');
});

it('captures an image once the camera is ready', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: IMAGE_URI });
  const { camera, ref } = renderScanner();
  fireEvent(camera, 'cameraReady');

  expect(await ref.current.captureImage()).toBe(IMAGE_URI);
});

it('refuses to capture before the camera is ready', async () => {
  const { ref } = renderScanner();

  await expect(ref.current.captureImage()).rejects.toThrow('before onCameraReady');
});

it('rejects text recognition when ML Kit is not linked', async () => {
  await expect(scanner.recognizeText(IMAGE_URI)).rejects.toThrow('linked');
});

it('lists the recognized lines of every block', async () => {
  const blocks = [{ lines: [{ text: 'FMB130' }, { text: 'IMEI' }] }, { lines: [{ text: 'S/N' }] }];
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValueOnce({ blocks });

  expect(await scanner.recognizeText(IMAGE_URI)).toEqual(['FMB130', 'IMEI', 'S/N']);
});
