import '@/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { PlatformContext } from '@/hooks/usePlatform';
import { ServiceContextProvider } from '@/hooks/useServiceContext';
import { createTestContext } from '@/testing/createTestContext';
import { pressButton } from '@/testing/interactions';

import { ScannerModal } from './ScannerModal';

const IMEI = '352093086418273';
const SECOND_IMEI = '490154203237518';

async function renderScanner(phoneState = {}) {
  const context = await createTestContext();
  const { platform } = context;
  const onScanned = jest.fn();
  Object.assign(platform.fake, phoneState);
  await renderAsync(
    <PlatformContext value={platform}>
      <ServiceContextProvider context={context}>
        <NavigationContainer>
          <ScannerModal kind="imei" onScanned={onScanned} onClose={() => {}} />
        </NavigationContainer>
      </ServiceContextProvider>
    </PlatformContext>,
  );
  return { platform, onScanned };
}

async function scanBarcodes(...barcodes) {
  const camera = await screen.findByTestId('scanner-view');
  barcodes.forEach((data) => fireEvent(camera, 'barcodeScanned', data));
}

test('accepts the only barcode that holds an IMEI', async () => {
  const { onScanned } = await renderScanner();

  await scanBarcodes('1102447719', IMEI, IMEI);

  await waitFor(() => expect(onScanned.mock.calls).toEqual([[IMEI]]), { timeout: 5_000 });
});

test('lets the user choose among several IMEIs', async () => {
  const { onScanned } = await renderScanner({ recognizedLines: [IMEI, SECOND_IMEI] });
  await pressButton('Read text');

  await pressButton(/49 015420 323751 8/);

  expect(onScanned.mock.calls).toEqual([[SECOND_IMEI]]);
});

test('says so when the text holds no IMEI', async () => {
  await renderScanner({ recognizedLines: ['Made in Lithuania'] });

  await pressButton('Read text');

  expect(await screen.findByText(/No number was found/)).toBeOnTheScreen();
});

test('suggests the barcode when text recognition is unavailable', async () => {
  const { platform } = await renderScanner();
  platform.scanner.recognizeText = () => Promise.reject(new Error('The module is not linked'));

  await pressButton('Read text');

  expect(await screen.findByText(/Scan the barcode, or type/)).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await renderScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('scanner-view')).toHaveProp('isTorchOn', true);
});

test('explains the camera permission before requesting it', async () => {
  const { platform } = await renderScanner({ cameraPermission: 'undetermined' });

  expect(await screen.findByText(/needs the camera to read the label/)).toBeOnTheScreen();
  expect(platform.fake.cameraPermission).toBe('undetermined');
});

test('shows the camera once the permission is granted', async () => {
  await renderScanner({ cameraPermission: 'undetermined' });

  await pressButton('Continue');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  const phoneState = { cameraPermission: 'denied', recognizedLines: [`IMEI: ${IMEI}`] };

  test('reads a photo from the gallery', async () => {
    const { onScanned } = await renderScanner(phoneState);

    await pressButton('Choose from gallery');

    await waitFor(() => expect(onScanned).toHaveBeenCalledWith(IMEI));
  });

  test('opens Settings', async () => {
    const { platform } = await renderScanner(phoneState);

    await pressButton('Open Settings');

    expect(platform.fake.openSettingsCount).toBe(1);
  });

  test('shows the camera after access is granted in Settings', async () => {
    const { platform } = await renderScanner(phoneState);
    await screen.findByText('Camera access is off');

    platform.fake.cameraPermission = 'granted';
    act(() => platform.fake.setForeground(true));

    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  });
});
