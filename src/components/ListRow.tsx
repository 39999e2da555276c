import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant, type Tone } from '@/theme';

import { AccessoryRow } from './AccessoryRow';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: ReactNode;
  subtitleVariant?: TextVariant;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** A badge or a link that replaces the chevron, and wraps on a narrow screen. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  subtitleVariant = 'caption',
  icon,
  tone,
  leading,
  trailing,
  accessory,
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && !isDisabled && !accessory;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <AccessoryRow accessory={accessory}>
        <Text variant={titleVariant} color={isDisabled ? 'muted' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} color="muted">
            {subtitle}
          </Text>
        ) : null}
      </AccessoryRow>
      {trailing ?? (hasChevron && <Icon name="chevron-right" size={13} color="muted" />)}
    </>
  );
  if (!onPress && !isDisabled) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
});
