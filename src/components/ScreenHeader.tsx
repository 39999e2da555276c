import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces the default, which is to go back. */
  onBack?: () => void;
}

/** The header of a screen on the stack. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel={t('common.goBack')}
        onPress={onBack ?? goBack}
      />
      <Column fill gap="none">
        <Text role="heading" variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: 6, paddingLeft: 2, paddingRight: spacing.lg },
});
