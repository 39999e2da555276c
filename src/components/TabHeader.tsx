import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
