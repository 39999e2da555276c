import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { getSensorKind, hasEnoughPoints, isCalibratedSensor } from '@/domain/calibration';
import { isCommandPending } from '@/domain/commands';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getCalibrationPoints } from '@/services/calibrations/calibrationPoints';

import type { SectionProps } from './sectionProps';
import { SensorRow } from './SensorRow';
import { getCalibrationSummary, SENSOR_ICONS } from '../calibration/calibrationText';
import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

export function SensorSection({
  detail,
  device,
  commands,
  onEnqueue,
}: DeviceSelection & SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const command = commands.findLast(({ kind }) => kind === 'calibrate');
  const isStarted = command?.status === 'acknowledged';
  const sensors = new Set(detail.template.sensorRanges.map(({ sensor }) => sensor));
  const params = { workOrderId: detail.order.id, deviceId: device.id };
  return (
    <>
      <SectionHeader title={t('configure.sensors')} />
      <ListCard>
        {[...sensors].filter(isCalibratedSensor).map((sensor) => {
          const title = t(`diagnostics.check.${sensor}.title`);
          const points = getCalibrationPoints(detail, device.id, sensor);
          return (
            <SensorRow
              key={sensor}
              icon={SENSOR_ICONS[getSensorKind(sensor)]}
              title={title}
              subtitle={getCalibrationSummary(sensor, points)}
              isCalibrated={hasEnoughPoints(sensor, points)}
              accessibilityLabel={t('calibration.calibrateLabel', { title })}
              onCalibrate={() => navigation.navigate('Calibration', { ...params, sensor })}
            />
          );
        })}
        <SensorRow
          icon="arrows-to-dot"
          title={t('configure.sensor.accelerometer.title')}
          subtitle={t(`configure.sensor.accelerometer.${isStarted ? 'started' : 'hint'}`)}
          isCalibrated={isStarted}
          isDisabled={command !== undefined && isCommandPending(command)}
          accessibilityLabel={t('configure.sensor.accelerometer.command')}
          onCalibrate={() =>
            onEnqueue([{ kind: 'calibrate', payload: { sensor: 'accelerometer' } }])
          }
        />
      </ListCard>
    </>
  );
}
