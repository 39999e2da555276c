import TextRecognition from '@react-native-ml-kit/text-recognition';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';

import type { Scanner, ScannerViewProps } from '@/platform';

// The formats of tracker labels and VIN plates.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'datamatrix', 'qr'],
};

function ScannerView({ ref, style, isTorchOn, onBarcodeScanned }: ScannerViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    captureImage: async () => {
      if (!isReady || !cameraRef.current) {
        throw new Error('captureImage was called before onCameraReady');
      }
      return (await cameraRef.current.takePictureAsync({ shutterSound: false })).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      enableTorch={isTorchOn}
      animateShutter={false}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onCameraReady={() => setIsReady(true)}
      onBarcodeScanned={({ data }) => onBarcodeScanned(data)}
    />
  );
}

async function recognizeText(imageUri: string): Promise<string[]> {
  const { blocks } = await TextRecognition.recognize(imageUri);
  return blocks.flatMap((block) => block.lines.map((line) => line.text));
}

export const scanner: Scanner = { ScannerView, recognizeText };
