import { createElement, useImperativeHandle, useState } from 'react';

import type { DatePickerProps, ScannerViewProps, SignaturePadProps } from '@/platform';

import type { FakePhone } from './FakePhone';

// The host element is named by a string because importing react-native fails in Node.
const VIEW = 'View';

/**
 * Tests find each component by its test id and fire its events:
 * `fireEvent(screen.getByTestId('scanner-view'), 'barcodeScanned', imei)`.
 */
export function createFakeComponents(phone: FakePhone) {
  function DatePicker(props: DatePickerProps) {
    return createElement(VIEW, { testID: 'date-picker', ...props });
  }

  function ScannerView({ ref, ...props }: ScannerViewProps) {
    useImperativeHandle(ref, () => ({ captureImage: async () => phone.createPhoto().uri }));
    return createElement(VIEW, { testID: 'scanner-view', ...props });
  }

  function SignaturePad({ ref, onStrokeEnd, ...props }: SignaturePadProps) {
    const [hasStrokes, setHasStrokes] = useState(false);
    useImperativeHandle(ref, () => ({
      clearStrokes: () => setHasStrokes(false),
      exportImage: async () => (hasStrokes ? phone.createSignature() : null),
    }));
    function endStroke() {
      setHasStrokes(true);
      onStrokeEnd();
    }
    return createElement(VIEW, { testID: 'signature-pad', onStrokeEnd: endStroke, ...props });
  }

  return { DatePicker, ScannerView, SignaturePad };
}
