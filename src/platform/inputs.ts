import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A modal picker for a date and a time. It is open while it is mounted. */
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
  /** Resolves to a PNG, or to null when nothing is drawn. */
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
