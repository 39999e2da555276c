import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

const MIN_TEXT_WIDTH = 150;

interface AccessoryRowProps {
  /** A badge or a link. */
  accessory: ReactNode;
  /** Puts the accessory under the text at any width. */
  isStacked?: boolean;
  children: ReactNode;
}

/** Fills a Row with text and an accessory, which moves under the text instead of squeezing it. */
export function AccessoryRow({
  accessory,
  isStacked = false,
  children,
}: AccessoryRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = isStacked ? '100%' : MIN_TEXT_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 6,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
