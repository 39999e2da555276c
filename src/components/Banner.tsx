import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '@/theme';

import { AccessoryRow } from './AccessoryRow';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

const BORDER_ALPHA_HEX = '55';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: TextButtonProps;
  /** Details under the message. */
  children?: ReactNode;
}

export const Banner = memo(function Banner({
  message,
  tone,
  icon = 'triangle-exclamation',
  action,
  children,
}: BannerProps): ReactElement {
  const { colors, tints } = useTheme();
  const toneStyle = { backgroundColor: tints[tone], borderColor: colors[tone] + BORDER_ALPHA_HEX };
  return (
    <Row role="alert" aria-live="polite" align="flex-start" style={[styles.banner, toneStyle]}>
      <LineIcon name={icon} size={15} color={tone} textVariant="link" />
      <AccessoryRow
        accessory={action && <TextButton color="text" {...action} />}
        isStacked={Boolean(children)}
      >
        <Column gap="xs">
          <Text variant="link" color={tone}>
            {message}
          </Text>
          {children}
        </Column>
      </AccessoryRow>
    </Row>
  );
});

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
