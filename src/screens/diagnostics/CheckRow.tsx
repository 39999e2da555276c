import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DiagnosticCheck } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/format';

import { getDetailText, getLimitText, getValueText } from './checkText';
import { RangeBar } from './RangeBar';

interface CheckRowProps {
  check: DiagnosticCheck;
  isInList?: boolean;
}

export function CheckRow({ check, isInList = false }: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`diagnostics.check.${check.name}.title`);
  const value = getValueText(check);
  const detail = getDetailText(check);
  const limit = getLimitText(check);
  const result = t(check.pass ? 'diagnostics.checkPassed' : 'diagnostics.checkFailed', { title });
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails(result, value, detail, limit)}
      style={isInList && styles.listRow}
    >
      <Icon
        name={check.pass ? 'circle-check' : 'circle-xmark'}
        size={21}
        color={check.pass ? 'success' : 'danger'}
      />
      <Column fill gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {limit}
        </Text>
      </Column>
      <Column align="flex-end" gap="none" style={styles.reading}>
        <Text variant="bodyStrong" color={check.pass ? 'text' : 'danger'} align="right">
          {value}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4} align="right">
            {detail}
          </Text>
        )}
        <RangeBar check={check} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  listRow: { minHeight: 58, paddingVertical: 9 },
  reading: { maxWidth: '45%' },
});
