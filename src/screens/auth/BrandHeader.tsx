import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

// Below this height, the full header would push the form's button off the screen.
const MIN_FULL_HEADER_WINDOW_HEIGHT = 700;

const FEATURES = [
  { name: 'guides', icon: 'list-check' },
  { name: 'diagnostics', icon: 'satellite-dish' },
  { name: 'offline', icon: 'cloud-arrow-up' },
] as const;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HEADER_WINDOW_HEIGHT;
  return (
    <Column align="center" justify="center" style={styles.header}>
      <Logo size={isCompact ? 64 : 84} />
      <Column align="center" gap="none">
        <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1}>
          First
          <Text variant="wordmark" color="accent" maxFontSizeMultiplier={1}>
            Fix
          </Text>
        </Text>
        <Text color="muted" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
      {!isCompact && (
        <Row align="flex-start" gap="lg" style={styles.features}>
          {FEATURES.map(({ name, icon }) => (
            <Column key={name} align="center" gap="sm" style={{ width: 78 * fontScale }}>
              <Icon name={icon} size={20} color="accent" />
              <Text variant="caption" color="muted" align="center">
                {t(`auth.features.${name}`)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, paddingTop: spacing.xl },
  features: { marginTop: spacing.lg },
});
