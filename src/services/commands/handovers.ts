import { pollHandover, postHandoverRetry } from '@/api/handovers';
import type { Handover } from '@/api/types';
import { updateHandover } from '@/database/queries/handovers';

import type { ServiceContext } from '../context';

async function saveHandover({ database }: ServiceContext, handover: Handover): Promise<Handover> {
  await database.runTransaction((transaction) => updateHandover(transaction, handover));
  return handover;
}

/** Stores the result, or the unchanged status if the server's wait ends first. */
export async function awaitHandover(context: ServiceContext, id: string): Promise<Handover> {
  return saveHandover(context, await pollHandover(context.api, id));
}

export async function retryHandover(context: ServiceContext, id: string): Promise<Handover> {
  return saveHandover(context, await postHandoverRetry(context.api, id));
}
