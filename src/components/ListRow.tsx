import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  subtitleVariant?: TextVariant;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleVariant = 'caption',
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && !isDisabled;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <Column fill gap="none">
        <Text variant="bodyStrong" color={isDisabled ? 'muted' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (hasChevron && <Icon name="chevron-right" size={13} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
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
