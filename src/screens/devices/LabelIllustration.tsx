import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { fonts, useTheme } from '@/theme';

const BARCODE_DASHES = [3, 2, 1, 2, 1, 1, 4, 2, 2, 1, 1, 3];

/** A tracker with its label, to show where the IMEI and the serial are printed. */
export function LabelIllustration({ caption }: { caption: string }): ReactElement {
  const { colors } = useTheme();
  const textProps = { x: 58, fill: colors.onPaper, fontFamily: fonts.monospace, fontSize: 12 };
  return (
    <Card>
      <Svg aria-hidden width="100%" height={112} viewBox="0 0 240 112">
        <Rect
          x={20}
          y={2}
          width={200}
          height={108}
          rx={16}
          fill={colors.inset}
          stroke={colors.muted}
          strokeWidth={2}
        />
        <Circle cx={34} cy={48} r={3.5} fill={colors.success} />
        <Circle cx={34} cy={64} r={3.5} fill={colors.info} />
        <Rect
          x={47}
          y={14}
          width={160}
          height={84}
          rx={6}
          fill={colors.paper}
          stroke={colors.paperBorder}
        />
        <Rect
          x={52}
          y={20}
          width={150}
          height={38}
          rx={5}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        <SvgText {...textProps} y={43}>
          IMEI
        </SvgText>
        <SvgText {...textProps} y={82}>
          S/N
        </SvgText>
        <Path
          d="M95 39h100M95 78h78"
          stroke={colors.onPaper}
          strokeWidth={22}
          strokeDasharray={BARCODE_DASHES}
        />
      </Svg>
      <Text variant="caption" color="muted" align="center">
        {caption}
      </Text>
    </Card>
  );
}
