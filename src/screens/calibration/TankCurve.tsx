import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/Card';
import { type CalibrationPoint, findSlopeChanges } from '@/domain/calibration';
import { formatUngroupedNumber } from '@/i18n/format';
import { fonts, useTheme } from '@/theme';

import { formatVolume } from './calibrationText';

const HEIGHT = 156;
const MARGIN = 8;
const PLOT_BOTTOM = HEIGHT - 26;
const DIGIT_WIDTH = 8;

function getFraction(value: number, min: number, max: number): number {
  return (value - min) / (max - min);
}

export const TankCurve = memo(function TankCurve({
  points,
}: {
  points: CalibrationPoint[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const [width, setWidth] = useState(0);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const left = formatUngroupedNumber(last.rawValue).length * DIGIT_WIDTH + 1.5 * MARGIN;
  const right = width - MARGIN;
  const getX = (litres: number): number =>
    left + getFraction(litres, first.referenceValue, last.referenceValue) * (right - left);
  const getY = (rawValue: number): number =>
    PLOT_BOTTOM - getFraction(rawValue, first.rawValue, last.rawValue) * (PLOT_BOTTOM - MARGIN);
  const line = points
    .map((point) => `${getX(point.referenceValue)},${getY(point.rawValue)}`)
    .join(' ');
  const middleRawValue = Math.round((first.rawValue + last.rawValue) / 2);
  const slopeChanges = findSlopeChanges(points);
  const labelProps = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 12 };
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('calibration.fuel.curve')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {[...new Set([first.rawValue, middleRawValue, last.rawValue])].map((rawValue) => (
            <G key={rawValue} transform={`translate(0 ${getY(rawValue)})`}>
              <Line x1={left} x2={right} stroke={colors.border} />
              <SvgText {...labelProps} x={left - MARGIN} y={4} textAnchor="end">
                {formatUngroupedNumber(rawValue)}
              </SvgText>
            </G>
          ))}
          <Polygon points={`${line} ${right},${PLOT_BOTTOM}`} fill={tints.info} />
          <Polyline points={line} fill="none" stroke={colors.info} strokeWidth={2.5} />
          {points.map((point) => (
            <Circle
              key={point.referenceValue}
              cx={getX(point.referenceValue)}
              cy={getY(point.rawValue)}
              r={slopeChanges.includes(point) ? 7 : 4.5}
              fill={slopeChanges.includes(point) ? colors.primary : colors.info}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
          <SvgText {...labelProps} x={left} y={HEIGHT - 4}>
            {formatVolume(first.referenceValue)}
          </SvgText>
          <SvgText {...labelProps} x={right} y={HEIGHT - 4} textAnchor="end">
            {formatVolume(last.referenceValue)}
          </SvgText>
        </Svg>
      </View>
    </Card>
  );
});
