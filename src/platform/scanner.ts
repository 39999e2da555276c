import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ScannerViewHandle {
  /** Resolves to the URI of a temporary still image, for `recognizeText`. */
  captureImage: () => Promise<string>;
}

export interface ScannerViewProps {
  ref?: Ref<ScannerViewHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  /** Called about every 500 ms for each barcode in view. */
  onBarcodeScanned: (data: string) => void;
}

export interface Scanner {
  /** The camera preview. It takes no children and requires the camera permission. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Resolves to the lines of text in an image. Rejects when recognition is unavailable. */
  recognizeText: (imageUri: string) => Promise<string[]>;
}
