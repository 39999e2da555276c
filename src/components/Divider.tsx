import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

export const Divider = memo(function Divider({
  color = 'border',
}: {
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
});
