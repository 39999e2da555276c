import { type ComponentProps, memo, type ReactElement } from 'react';

import type { TextVariant } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { useLineHeight } from './Text';

interface LineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon centred on the first line of the text beside it, in a Row that aligns to the top. */
export const LineIcon = memo(function LineIcon({
  textVariant,
  ...iconProps
}: LineIconProps): ReactElement {
  const height = useLineHeight(textVariant);
  return (
    <Column justify="center" style={{ height }}>
      <Icon {...iconProps} />
    </Column>
  );
});
