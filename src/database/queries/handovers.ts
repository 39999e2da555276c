import { eq } from 'drizzle-orm';

import type { Handover } from '@/api/types';

import type { Executor, Transaction } from '../connection';
import { handovers } from '../schema/tracker';

export async function listHandovers(executor: Executor, workOrderId: string): Promise<Handover[]> {
  return executor.select().from(handovers).where(eq(handovers.workOrderId, workOrderId));
}

export async function updateHandover(transaction: Transaction, handover: Handover): Promise<void> {
  await transaction.update(handovers).set(handover).where(eq(handovers.id, handover.id));
}
