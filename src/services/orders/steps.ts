import { and, eq } from 'drizzle-orm';

import { stepResults } from '@/database/schema/evidence';
import type { StepValues } from '@/domain/requirements';

import type { ServiceContext } from '../context';
import { markOrderStarted } from './intervention';
import { assertNotSignedOff, editOrder, enqueueOrderItem, updateOrderRow } from './orderChange';

interface StepReference {
  workOrderId: string;
  stepId: string;
}

interface StepResultInput extends StepReference {
  /** Only the values that changed, so that the server can merge by requirement. */
  values: StepValues;
  /** True when the user leaves the step with Next. */
  isConfirmed?: boolean;
}

export function saveStepResult(
  context: ServiceContext,
  { workOrderId, stepId, values, isConfirmed = false }: StepResultInput,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    if (Object.keys(values).length > 0) assertNotSignedOff(change.order);
    await markOrderStarted(change);
    const stored = await change.transaction
      .select()
      .from(stepResults)
      .where(and(eq(stepResults.workOrderId, workOrderId), eq(stepResults.stepId, stepId)))
      .get();

    const id = stored?.id ?? context.platform.createUuid();
    const completedAt =
      stored?.completedAt ?? (isConfirmed ? context.clock.now().toISOString() : null);
    const merged = { values: { ...stored?.values, ...values }, completedAt };
    await change.transaction
      .insert(stepResults)
      .values({ ...merged, id, workOrderId, stepId })
      .onConflictDoUpdate({ target: stepResults.id, set: merged });
    await enqueueOrderItem(change, {
      entity: 'stepResult',
      entityId: id,
      op: 'upsert',
      payload: { workOrderId, stepId, values, completedAt },
    });
  });
}

/** Opening a step starts the intervention. The position itself stays on the phone. */
export function saveCurrentStep(
  context: ServiceContext,
  { workOrderId, stepId }: StepReference,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    await markOrderStarted(change);
    await updateOrderRow(change, { currentStepId: stepId });
  });
}
