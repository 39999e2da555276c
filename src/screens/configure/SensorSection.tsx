import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { isCommandPending } from '@/domain/commands';

import type { SectionProps } from './sectionProps';

export function SensorSection({ commands, onEnqueue }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const calibration = commands.findLast(({ kind }) => kind === 'calibrate');
  const isStarted = calibration?.status === 'acknowledged';
  return (
    <>
      <SectionHeader title={t('configure.sensors')} />
      <Card>
        <Row wrap>
          <IconTile icon="arrows-to-dot" tone={isStarted ? 'success' : 'info'} />
          <Column gap="none" style={styles.description}>
            <Text variant="bodyStrong">{t('configure.sensor.accelerometer.title')}</Text>
            <Text variant="caption" color="muted">
              {t(`configure.sensor.accelerometer.${isStarted ? 'started' : 'hint'}`)}
            </Text>
          </Column>
          <Column style={styles.action}>
            <Button
              variant="secondary"
              size="small"
              label={t('configure.calibrate')}
              accessibilityLabel={t('configure.sensor.accelerometer.command')}
              isDisabled={calibration !== undefined && isCommandPending(calibration)}
              onPress={() =>
                onEnqueue([{ kind: 'calibrate', payload: { sensor: 'accelerometer' } }])
              }
            />
          </Column>
        </Row>
      </Card>
    </>
  );
}

// The text takes nearly all spare width, so the button grows only on a line of its own.
const styles = StyleSheet.create({
  description: { flexGrow: 100, flexBasis: 120 },
  action: { flexGrow: 1 },
});
