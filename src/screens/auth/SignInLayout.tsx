import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

// The password field and the button, which must stay above the keyboard while the e-mail has focus.
const KEYBOARD_BOTTOM_OFFSET = 184;

interface SignInLayoutProps {
  header?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ header, children }: SignInLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen layout="fill" header={header} hasIconPattern={!header}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
