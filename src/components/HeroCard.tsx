import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fixedColors, radii, spacing } from '@/theme';

export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={[fixedColors.heroStart, fixedColors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
