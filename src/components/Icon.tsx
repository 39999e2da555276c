import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6';
import solidGlyphMap from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { memo, type ReactElement } from 'react';

import { type ColorName, useTheme } from '@/theme';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(solidGlyphMap, name);
}

export const Icon = memo(function Icon({
  name,
  size = 16,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />
  );
});
