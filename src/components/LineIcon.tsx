import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type TextVariant, typography } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { MAX_FONT_SCALE } from './Text';

interface LineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon centred on the first line of the text beside it, in a Row that aligns to the top. */
export function LineIcon({ textVariant, ...iconProps }: LineIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const height = typography[textVariant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Column justify="center" style={{ height }}>
      <Icon {...iconProps} />
    </Column>
  );
}
