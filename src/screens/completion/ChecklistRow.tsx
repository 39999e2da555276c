import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/theme';

const ICON_SIZE = 22;
const STATE_ICONS = {
  passed: { name: 'circle-check', color: 'success' },
  blocked: { name: 'circle-xmark', color: 'danger' },
  warning: { name: 'circle-exclamation', color: 'accent' },
} as const;

interface ChecklistRowProps extends ComponentProps<typeof ListRow> {
  state: keyof typeof STATE_ICONS | 'running';
}

export function ChecklistRow({ state, ...rowProps }: ChecklistRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator =
    state === 'running' ? (
      <ActivityIndicator aria-hidden color={colors.accent} />
    ) : (
      <Icon size={ICON_SIZE} {...STATE_ICONS[state]} />
    );
  return <ListRow leading={<View style={styles.indicator}>{indicator}</View>} {...rowProps} />;
}

const styles = StyleSheet.create({ indicator: { width: ICON_SIZE } });
