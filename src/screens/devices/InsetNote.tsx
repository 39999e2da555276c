import type { ReactElement } from 'react';

import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

/** A titled paragraph inside a card. */
export function InsetNote({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="none" style={styles.note}>
      <Text variant="bodyStrong">{title}</Text>
      <Text>{text}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.inset },
}));
