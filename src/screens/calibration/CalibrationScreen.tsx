import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { type CalibratedSensor, type CalibrationPoint, getSensorKind } from '@/domain/calibration';
import { usePlatform } from '@/hooks/usePlatform';
import type { RootScreenProps } from '@/navigation/routes';
import { getCalibrationPoints } from '@/services/calibrations/calibrationPoints';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { CalibrationSummary } from './CalibrationSummary';
import { DeletePointSheet } from './DeletePointSheet';
import { PointFields } from './PointFields';
import { TankCurve } from './TankCurve';
import { TankTable } from './TankTable';
import { usePointForm } from './usePointForm';
import { getDeviceCaption } from '../devices/deviceText';
import { type DeviceSelection, LinkedDeviceLoader } from '../devices/LinkedDeviceLoader';

export function CalibrationScreen({ route }: RootScreenProps<'Calibration'>): ReactElement {
  const { t } = useTranslation();
  const { acquireWakeLock } = usePlatform();
  const { sensor, ...params } = route.params;
  const title = t(`diagnostics.check.${sensor}.title`);
  useEffect(() => acquireWakeLock(), [acquireWakeLock]);
  return (
    <LinkedDeviceLoader title={title} {...params}>
      {(selection) => <CalibrationEditor {...selection} title={title} sensor={sensor} />}
    </LinkedDeviceLoader>
  );
}

interface CalibrationEditorProps extends DeviceSelection {
  title: string;
  sensor: CalibratedSensor;
}

function CalibrationEditor({
  detail,
  device,
  title,
  sensor,
}: CalibrationEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const [pointToDelete, setPointToDelete] = useState<CalibrationPoint | null>(null);
  const { isReadOnly } = detail;
  const kind = getSensorKind(sensor);
  const reference = { workOrderId: detail.order.id, deviceLinkId: device.deviceLinkId, sensor };
  const points = getCalibrationPoints(detail, device.id, sensor);
  const [firstPoint] = points;
  const form = usePointForm(reference, points);
  const needsReading = isOnline && !form.hasRawValue;

  const footer = !isReadOnly && (
    <>
      <ErrorBanner error={form.error} />
      <Button
        icon={kind === 'fuel' ? 'plus' : 'check'}
        label={t(`calibration.${kind}.${needsReading ? 'readAndSave' : 'save'}`)}
        isLoading={form.isPending}
        onPress={() => void (needsReading ? form.readAndSavePoint() : form.savePoint())}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={getDeviceCaption(device)} />}
      footer={footer}
    >
      {isReadOnly && <Banner tone="neutral" icon="lock" message={t('errors.order_read_only')} />}
      {!isReadOnly && !isOnline && (
        <Banner tone="neutral" icon="plane" message={t('calibration.offline')} />
      )}
      <CalibrationSummary sensor={sensor} points={points} />
      {!isReadOnly && <PointFields sensor={sensor} form={form} />}
      {kind === 'fuel' && <TankCurve points={points} />}
      {kind === 'fuel' && (
        <TankTable points={points} onDelete={isReadOnly ? null : setPointToDelete} />
      )}
      {kind === 'temperature' && firstPoint && !isReadOnly && (
        <Button
          variant="danger"
          size="small"
          icon="trash"
          label={t('calibration.temperature.delete')}
          onPress={() => setPointToDelete(firstPoint)}
        />
      )}
      {pointToDelete && (
        <DeletePointSheet
          reference={reference}
          point={pointToDelete}
          onClose={() => setPointToDelete(null)}
        />
      )}
      <DiscardGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
