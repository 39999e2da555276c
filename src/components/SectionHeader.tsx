import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  action?: TextButtonProps;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  color = 'muted',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row wrap style={styles.header}>
      <Text role="heading" variant="section" color={color} style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: 2 },
  title: { flexGrow: 1 },
});
