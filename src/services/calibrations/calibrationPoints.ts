import { upsertRows } from '@/database/bulk';
import { listSensorCalibrations } from '@/database/queries/calibrations';
import { type SensorCalibration, sensorCalibrations } from '@/database/schema/tracker';
import {
  type CalibratedSensor,
  type CalibrationPoint,
  insertPoint,
  validatePoints,
} from '@/domain/calibration';

import { type DeviceLinkReference, requireLinkedDeviceId } from '../commands/deviceLink';
import type { ServiceContext } from '../context';
import { editOrder, enqueueOrderItem } from '../orders/orderChange';
import type { OrderDetail } from '../orders/orderDetail';
import { RecordError } from '../recordError';

export interface SensorReference extends DeviceLinkReference {
  sensor: CalibratedSensor;
}

interface PointInput extends SensorReference {
  point: CalibrationPoint;
}

export function getCalibrationPoints(
  detail: OrderDetail,
  deviceId: string,
  sensor: CalibratedSensor,
): CalibrationPoint[] {
  const rows = detail.sensorCalibrations;
  return rows.find((row) => row.deviceId === deviceId && row.sensor === sensor)?.points ?? [];
}

/** It increases even if the phone's clock was set back, so that each change makes a run stale. */
function getCalibrationTime(calibrations: SensorCalibration[], now: Date): string {
  const successorTimesMs = calibrations.map(({ calibratedAt }) => Date.parse(calibratedAt) + 1);
  return new Date(Math.max(now.getTime(), ...successorTimesMs)).toISOString();
}

function updatePoints(
  context: ServiceContext,
  { workOrderId, deviceLinkId, sensor }: SensorReference,
  getNewPoints: (points: CalibrationPoint[]) => CalibrationPoint[],
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    const { transaction } = change;
    const deviceId = await requireLinkedDeviceId(transaction, deviceLinkId);
    const orderCalibrations = await listSensorCalibrations(transaction, workOrderId);
    const calibrations = orderCalibrations.filter((row) => row.deviceId === deviceId);
    const previous = calibrations.find((row) => row.sensor === sensor);
    const points = getNewPoints(previous?.points ?? []);
    const errorCode = validatePoints(sensor, points);
    if (errorCode) {
      throw new RecordError(errorCode, `points ${JSON.stringify(points)} of ${sensor} are invalid`);
    }

    const id = previous?.id ?? context.platform.createUuid();
    const calibratedAt = getCalibrationTime(calibrations, context.clock.now());
    const payload = { workOrderId, deviceId, sensor, points, calibratedAt };
    await upsertRows(transaction, sensorCalibrations, [{ ...payload, id }]);
    await enqueueOrderItem(change, {
      entity: 'sensorCalibration',
      entityId: id,
      op: 'upsert',
      payload,
    });
  });
}

/** Adds a row to a tank's table, or replaces a probe's offset. */
export function saveCalibrationPoint(context: ServiceContext, input: PointInput): Promise<void> {
  return updatePoints(context, input, (points) => insertPoint(input.sensor, points, input.point));
}

export function deleteCalibrationPoint(context: ServiceContext, input: PointInput): Promise<void> {
  return updatePoints(context, input, (points) =>
    points.filter(({ referenceValue }) => referenceValue !== input.point.referenceValue),
  );
}
