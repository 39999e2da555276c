import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

interface ScreenScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Undefined on a screen without a footer. */
  footerHeight?: number;
  children: ReactNode;
}

/** Pads and scrolls the content of a Screen, and keeps the focused input above the keyboard. */
export function ScreenScrollView({
  ref,
  footerHeight,
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xxl + (footerHeight === undefined ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={(footerHeight ?? 0) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
