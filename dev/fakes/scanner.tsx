import type { Scanner, ScannerViewProps } from '@/platform';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevControls } from '../devControls';
import { drawPhoto } from './drawPhoto';

// Long enough to see the label and to use the torch or text recognition.
const SCAN_INTERVAL_MS = 2_500;
const MODEL = 'GNSS tracker';
const SERIAL = '1128406357';
const VIN = 'WF0XXXTTGXNA41827';
const ICCID = '8944100030123456789';

function ScannerView({ ref, style, isTorchOn, onBarcodeScanned }: ScannerViewProps): ReactElement {
  const imei = useDevControls((controls) => controls.labelImei);
  const reportBarcodes = useEffectEvent(() => {
    for (const data of [imei, SERIAL, VIN, ICCID]) onBarcodeScanned(data);
  });

  useEffect(() => {
    const timer = setInterval(reportBarcodes, SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    captureImage: async () => URL.createObjectURL(await drawPhoto()),
  }));

  return (
    <View style={[styles.preview, style]}>
      <svg aria-hidden viewBox="0 0 300 200" width="76%" opacity={isTorchOn ? 1 : 0.7}>
        <g transform="rotate(-2 150 100)" fontFamily="monospace" fontSize={13} fill="#111827">
          <rect x={6} y={8} width={288} height={184} rx={16} fill="#0b0d10" />
          <rect x={26} y={26} width={248} height={148} rx={6} fill="#f8fafc" />
          <text x={42} y={52} fontSize={16} fontWeight="bold">
            {MODEL}
          </text>
          <path d="M42 84H258" stroke="#111827" strokeWidth={40} strokeDasharray="4 2 2 4 2 2 6" />
          <text x={42} y={122}>
            IMEI: {imei}
          </text>
          <text x={42} y={141}>
            S/N: {SERIAL}
          </text>
          <text x={42} y={160}>
            VIN: {VIN}
          </text>
        </g>
      </svg>
    </View>
  );
}

async function recognizeText(): Promise<string[]> {
  return [MODEL, `IMEI: ${useDevControls.getState().labelImei}`, `S/N: ${SERIAL}`, `VIN: ${VIN}`];
}

export const scanner: Scanner = { ScannerView, recognizeText };

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#2b3038' },
});
