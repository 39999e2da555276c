import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={styles.tile}>
        <Icon name={icon} size={46} color={tone} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  tile: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 36,
    backgroundColor: colors.card,
  },
  message: { maxWidth: 310 },
  actions: { minWidth: 180, marginTop: spacing.sm },
}));
