import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { isCommandPending } from '@/domain/commands';
import { isFirmwareSufficient } from '@/domain/firmware';
import type { LinkedDevice } from '@/services/orders/orderDetail';
import { useTheme } from '@/theme';

import { OverrideButton } from './OverrideButton';
import type { SectionProps } from './sectionProps';
import { InsetNote } from '../devices/InsetNote';
import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

const STATUS_ICONS = {
  sufficient: { name: 'circle-check', color: 'success' },
  overridden: { name: 'circle-exclamation', color: 'accent' },
  unknown: { name: 'circle-question', color: 'accent' },
  outdated: { name: 'circle-xmark', color: 'danger' },
} as const;

function getFirmwareStatus(device: LinkedDevice, minFirmware: string): keyof typeof STATUS_ICONS {
  if (isFirmwareSufficient(device.firmware, minFirmware)) return 'sufficient';
  if (device.firmwareOverride) return 'overridden';
  return device.firmware === null ? 'unknown' : 'outdated';
}

export function FirmwareCard({
  detail,
  device,
  commands,
  isReadOnly,
  isTechnician,
  onEnqueue,
}: DeviceSelection & SectionProps & { isTechnician: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firmware, firmwareOverride } = device;
  const { minFirmware } = detail.template;
  const status = getFirmwareStatus(device, minFirmware);
  const isBlocking = !isReadOnly && (status === 'unknown' || status === 'outdated');
  const isChecking = commands
    .filter(isCommandPending)
    .some(({ kind }) => kind === 'firmware_check');

  if (!isTechnician) {
    if (!isBlocking || status === 'unknown') return null;
    return <Banner tone="accent" message={t('configure.firmware.selfInstall')} />;
  }
  return (
    <Card borderTone={isBlocking && status === 'outdated' ? 'danger' : undefined}>
      <Row>
        <Icon {...STATUS_ICONS[status]} size={21} />
        <Column fill gap="none">
          <Text variant="bodyStrong">
            {firmware === null
              ? t('configure.firmware.notRead')
              : t('configure.firmware.version', { firmware })}
          </Text>
          <Text variant="caption" color="muted">
            {t('configure.firmware.minimum', { minFirmware })}
          </Text>
        </Column>
        {isChecking && (
          <ActivityIndicator aria-label={t('configure.firmware.command')} color={colors.accent} />
        )}
        {!isChecking && !isReadOnly && (
          <TextButton
            label={t('configure.firmware.check')}
            accessibilityLabel={t('configure.firmware.checkLabel')}
            onPress={() => onEnqueue([{ kind: 'firmware_check', payload: {} }])}
          />
        )}
      </Row>
      {status === 'overridden' && firmwareOverride && (
        <InsetNote title={t('configure.override.note')} text={firmwareOverride.text} />
      )}
      {isBlocking && (
        <>
          <InsetNote
            title={t(`configure.firmware.${status}.title`)}
            text={t(`configure.firmware.${status}.message`)}
          />
          <OverrideButton workOrderId={detail.order.id} deviceId={device.id} />
        </>
      )}
    </Card>
  );
}
