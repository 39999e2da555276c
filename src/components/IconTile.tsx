import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={size * 0.42} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
