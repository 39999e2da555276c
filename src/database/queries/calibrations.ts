import { eq } from 'drizzle-orm';

import type { Executor } from '../connection';
import { type SensorCalibration, sensorCalibrations } from '../schema/tracker';

export async function listSensorCalibrations(
  executor: Executor,
  workOrderId: string,
): Promise<SensorCalibration[]> {
  return executor
    .select()
    .from(sensorCalibrations)
    .where(eq(sensorCalibrations.workOrderId, workOrderId));
}
