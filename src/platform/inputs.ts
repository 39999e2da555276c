import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TemporaryFile } from './files';

/** A modal date picker, open while it is mounted. The result keeps the time of `initialValue`. */
export interface DatePickerProps {
  initialValue: Date;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface SignaturePadHandle {
  clearStrokes: () => void;
  /** Resolves to a PNG cropped to the strokes, or to null when nothing is drawn. */
  exportImage: () => Promise<TemporaryFile | null>;
}

/** Only the drawing surface. `style` must give it a size. Both colours appear in the PNG. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  penColor: string;
  backgroundColor: string;
  onStrokeEnd: () => void;
}
