import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={fixedColors.primary} />
      <Path
        d="M50 86C38 72 25 57 25 40a25 25 0 0 1 50 0c0 17-13 32-25 46z"
        fill={fixedColors.onPrimary}
      />
      <Path
        d="M38 41l9 9 16-18"
        fill="none"
        stroke={fixedColors.primary}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
