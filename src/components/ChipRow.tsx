import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface ChipRowProps {
  accessibilityLabel: string;
  children: ReactNode;
}

export function ChipRow({ accessibilityLabel, children }: ChipRowProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already separate wrapped lines.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
