import { eq } from 'drizzle-orm';

import type { Handover } from '@/api/types';

import type { Transaction } from '../connection';
import { handovers } from '../schema/tracker';

export async function updateHandover(transaction: Transaction, handover: Handover): Promise<void> {
  await transaction.update(handovers).set(handover).where(eq(handovers.id, handover.id));
}
