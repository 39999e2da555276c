import { postSensorReading } from '@/api/diagnostics';
import type { SensorReading } from '@/api/types';

import type { SensorReference } from './calibrationPoints';
import { pushDeviceLink } from '../commands/deviceLink';
import type { ServiceContext } from '../context';

/** Asks the tracker for the sensor's current value, with no calibration applied. */
export async function readSensor(
  context: ServiceContext,
  reference: SensorReference,
): Promise<SensorReading> {
  const { workOrderId, sensor } = reference;
  const deviceId = await pushDeviceLink(context, reference);
  return postSensorReading(context.api, { workOrderId, deviceId, sensor });
}
