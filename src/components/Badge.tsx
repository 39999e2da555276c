import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone | 'onHero';
}

export const Badge = memo(function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  const { colors, tints } = useTheme();
  const backgroundColor = tone === 'onHero' ? colors.heroTint : tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={11} color={tone} />
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
