import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface SensorRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isCalibrated: boolean;
  isDisabled?: boolean;
  accessibilityLabel: string;
  onCalibrate: () => void;
}

export function SensorRow(props: SensorRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      <IconTile icon={props.icon} tone={props.isCalibrated ? 'success' : 'info'} />
      <Column gap="none" style={styles.description}>
        <Text variant="bodyStrong">{props.title}</Text>
        <Text variant="caption" color="muted">
          {props.subtitle}
        </Text>
      </Column>
      <Column style={styles.action}>
        <Button
          variant="secondary"
          size="small"
          label={t('configure.calibrate')}
          accessibilityLabel={props.accessibilityLabel}
          isDisabled={props.isDisabled}
          onPress={props.onCalibrate}
        />
      </Column>
    </Row>
  );
}

// The text takes nearly all spare width, so the button grows only on a line of its own.
const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  description: { flexGrow: 100, flexBasis: 120 },
  action: { flexGrow: 1 },
});
