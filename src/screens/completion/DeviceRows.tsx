import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { getRemainingValidityMs } from '@/domain/diagnosticsState';
import { isFirmwareSufficient } from '@/domain/firmware';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getDeviceDiagnosticsState, getServerTimeMs } from '@/services/completion/evidence';
import type { LinkedDevice, OrderDetail } from '@/services/orders/orderDetail';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { ChecklistRow } from './ChecklistRow';

const EXPIRY_WARNING_MINUTES = 5;

interface DeviceRowProps {
  detail: OrderDetail;
  device: LinkedDevice;
}

/** With several trackers, the end of the IMEI tells their rows apart. */
function getSubtitle({ detail, device }: DeviceRowProps, hint?: string): string {
  return joinDetails(detail.devices.length > 1 && `…${device.imei.slice(-4)}`, hint);
}

export function DiagnosticsRow(
  props: DeviceRowProps & { phoneTime: Date; isRerunning: boolean },
): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const { detail, device, phoneTime, isRerunning } = props;
  const state = getDeviceDiagnosticsState(detail, device, phoneTime);

  if (isRerunning && (state === 'stale' || state === 'expired')) {
    return (
      <ChecklistRow
        state="running"
        title={t('completion.diagnostics.running')}
        subtitle={getSubtitle(props)}
      />
    );
  }
  if (state !== 'passed') {
    const hint = isOnline
      ? t(`completion.diagnostics.${state}.hint`)
      : t('completion.diagnostics.offline');
    return (
      <ChecklistRow
        state="blocked"
        title={t(`completion.diagnostics.${state}.title`)}
        subtitle={getSubtitle(props, hint)}
        onPress={() =>
          navigation.navigate('Diagnostics', { workOrderId: detail.order.id, deviceId: device.id })
        }
      />
    );
  }
  const remainingMs = device.latestRun
    ? getRemainingValidityMs(device.latestRun, getServerTimeMs(detail, phoneTime))
    : 0;
  const minutes = Math.ceil(remainingMs / 60_000);
  return (
    <ChecklistRow
      state="passed"
      title={t('completion.diagnostics.passed')}
      subtitle={getSubtitle(props)}
      accessory={
        <Badge
          icon="clock"
          tone={minutes > EXPIRY_WARNING_MINUTES ? 'success' : 'accent'}
          label={t('completion.diagnostics.minutesLeft', { minutes })}
        />
      }
    />
  );
}

export function FirmwareRow(props: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const { detail, device } = props;
  const { minFirmware } = detail.template;

  if (isFirmwareSufficient(device.firmware, minFirmware)) {
    return (
      <ChecklistRow
        state="passed"
        title={t('completion.firmware.sufficient')}
        subtitle={getSubtitle(props)}
      />
    );
  }
  if (device.firmwareOverride) {
    return (
      <ChecklistRow
        state="warning"
        title={t('completion.firmware.overridden')}
        subtitle={getSubtitle(props, device.firmwareOverride.text)}
      />
    );
  }
  const hintKey = isTechnician ? 'technicianHint' : 'selfInstallerHint';
  return (
    <ChecklistRow
      state="blocked"
      title={t(
        device.firmware === null ? 'completion.firmware.unknown' : 'completion.firmware.tooOld',
      )}
      subtitle={getSubtitle(props, t(`completion.firmware.${hintKey}`, { minFirmware }))}
      onPress={() =>
        navigation.navigate('Configure', { workOrderId: detail.order.id, deviceId: device.id })
      }
    />
  );
}
