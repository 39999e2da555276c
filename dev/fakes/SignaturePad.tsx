import type { SignaturePadProps } from '@/platform';
import { type PointerEvent, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { createTemporaryFile } from './files';

const PEN_WIDTH = 3;
const EXPORT_SCALE = 2;

function getPoint({ clientX, clientY, currentTarget }: PointerEvent): string {
  const { left, top } = currentTarget.getBoundingClientRect();
  return `${clientX - left} ${clientY - top}`;
}

export function SignaturePad({
  ref,
  style,
  accessibilityLabel,
  penColor,
  backgroundColor,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const pathRef = useRef<SVGPathElement>(null);
  const [pathData, setPathData] = useState('');

  function renderPng(bounds: DOMRect): Promise<Blob> {
    const canvas = new OffscreenCanvas(
      (bounds.width + 2 * PEN_WIDTH) * EXPORT_SCALE,
      (bounds.height + 2 * PEN_WIDTH) * EXPORT_SCALE,
    );
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no "2d" context');
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(EXPORT_SCALE, EXPORT_SCALE);
    context.translate(PEN_WIDTH - bounds.x, PEN_WIDTH - bounds.y);
    context.strokeStyle = penColor;
    context.lineWidth = PEN_WIDTH;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.stroke(new Path2D(pathData));
    return canvas.convertToBlob({ type: 'image/png' });
  }

  useImperativeHandle(ref, () => ({
    clearStrokes: () => setPathData(''),
    exportImage: async () => {
      if (!pathData || !pathRef.current) return null;
      return createTemporaryFile(await renderPng(pathRef.current.getBBox()), 'signature.png');
    },
  }));

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const point = getPoint(event);
    setPathData((data) => `${data}M${point}L${point}`);
  }

  function extendStroke(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const point = getPoint(event);
    setPathData((data) => `${data}L${point}`);
  }

  return (
    <View
      aria-label={accessibilityLabel}
      testID="signature-pad"
      style={[style, { backgroundColor }]}
    >
      <svg
        width="100%"
        height="100%"
        style={{
          position: 'absolute',
          touchAction: 'none',
          userSelect: 'none',
          cursor: 'crosshair',
        }}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={() => onStrokeEnd()}
      >
        <path
          ref={pathRef}
          d={pathData}
          fill="none"
          stroke={penColor}
          strokeWidth={PEN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </View>
  );
}
