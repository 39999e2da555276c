import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { DiagnosticCheck } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme';

const SIZE = 76;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ResultRingProps {
  checks: DiagnosticCheck[];
  isRunning: boolean;
  isOutdated: boolean;
}

export function ResultRing({ checks, isRunning, isOutdated }: ResultRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const checkCount = checks.length;
  const passedCount = checks.filter((check) => check.pass).length;

  function renderCenter(): ReactElement {
    if (isRunning) return <ActivityIndicator aria-hidden color={colors.accent} />;
    if (checkCount === 0) return <Icon name="satellite-dish" size={24} color="accent" />;
    return (
      <Text
        variant="heading"
        maxFontSizeMultiplier={1.2}
        aria-label={t('diagnostics.passedCount', { passedCount, checkCount })}
      >
        {`${passedCount}/${checkCount}`}
      </Text>
    );
  }

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          {...CIRCLE_PROPS}
          stroke={passedCount < checkCount ? colors.danger : colors.border}
        />
        {passedCount > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={isOutdated ? colors.primary : colors.success}
            strokeDasharray={[(CIRCUMFERENCE * passedCount) / checkCount, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {renderCenter()}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
