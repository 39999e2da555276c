import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps, TemporaryFile } from '@/platform';

import { getUniqueCacheFile } from './paths';
import { rejectOnAbort } from './rejectOnAbort';

// The web view never replies if it has not loaded or the system has terminated it.
const EXPORT_TIMEOUT_MS = 5_000;

// Removes the library's own frame and buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer, .m-signature-pad--body img { display: none; }
`;

function saveDataUrl(dataUrl: string): TemporaryFile {
  const file = getUniqueCacheFile('png');
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
  return { uri: file.uri, fileName: 'signature.png', mime: 'image/png', sizeBytes: file.size };
}

export function SignaturePad({
  ref,
  style,
  accessibilityLabel,
  penColor,
  backgroundColor,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const resolveDataUrlRef = useRef<(dataUrl: string | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clearStrokes: () => canvasRef.current?.clearSignature(),
    exportImage: async () => {
      const reply = new Promise<string | null>((resolve) => {
        resolveDataUrlRef.current = resolve;
      });
      canvasRef.current?.readSignature();
      const dataUrl = await rejectOnAbort(reply, AbortSignal.timeout(EXPORT_TIMEOUT_MS));
      return dataUrl === null ? null : saveDataUrl(dataUrl);
    },
  }));

  return (
    <View aria-label={accessibilityLabel} style={[style, { backgroundColor }]}>
      <SignatureCanvas
        ref={canvasRef}
        penColor={penColor}
        backgroundColor={backgroundColor}
        minWidth={1.5}
        maxWidth={3.5}
        trimWhitespace
        webStyle={WEB_STYLE}
        onEnd={onStrokeEnd}
        onOK={(dataUrl) => resolveDataUrlRef.current?.(dataUrl)}
        onEmpty={() => resolveDataUrlRef.current?.(null)}
      />
    </View>
  );
}
