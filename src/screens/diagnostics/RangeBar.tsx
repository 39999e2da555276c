import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import type { DiagnosticCheck } from '@/api/types';
import { useTheme } from '@/theme';

const WIDTH = 68;
const HEIGHT = 14;
const MARKER_RADIUS = 5;
const LINE_PROPS = {
  y1: HEIGHT / 2,
  y2: HEIGHT / 2,
  strokeWidth: 6,
  strokeLinecap: 'round',
} as const;

/** Draws the accepted range and the reading, for a check that has both. */
export function RangeBar({ check }: { check: DiagnosticCheck }): ReactElement | null {
  const { colors } = useTheme();
  const { name, numericValue, min, max } = check;
  if (name === 'last_report' || numericValue === null || max === null || max === min) return null;

  const margin = (max - min) / 2;
  const [scaleMin, scaleMax] = name === 'gsm_signal' ? [0, max] : [min - margin, max + margin];

  function getPosition(value: number): number {
    const fraction = Math.min(Math.max((value - scaleMin) / (scaleMax - scaleMin), 0), 1);
    return MARKER_RADIUS + fraction * (WIDTH - 2 * MARKER_RADIUS);
  }

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Line
        {...LINE_PROPS}
        x1={getPosition(scaleMin)}
        x2={getPosition(scaleMax)}
        stroke={colors.border}
      />
      <Line
        {...LINE_PROPS}
        x1={getPosition(min)}
        x2={getPosition(max)}
        stroke={colors.success}
        strokeOpacity={0.45}
      />
      <Circle
        cx={getPosition(numericValue)}
        cy={HEIGHT / 2}
        r={MARKER_RADIUS}
        fill={check.pass ? colors.success : colors.danger}
      />
    </Svg>
  );
}
