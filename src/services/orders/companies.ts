import { and, eq } from 'drizzle-orm';

import type { Company } from '@/api/types';
import type { Transaction } from '@/database/connection';
import { enqueueOutboxItem } from '@/database/outbox';
import { companies } from '@/database/schema/fleet';
import { getCompanySearchKey } from '@/domain/searchKeys';

import type { ServiceContext, SyncContext } from '../context';
import { requireText } from '../recordError';

/** An existing company, or the fields of a new one. */
export type CompanyInput =
  { id: string } | { name: string; contactName?: string; contactPhone?: string };

/** Typing the name of an existing company selects it, so that the server gets no duplicate. */
export async function resolveCompanyId(
  context: ServiceContext,
  transaction: Transaction,
  input: CompanyInput,
  type: Company['type'],
): Promise<string> {
  if ('id' in input) return input.id;

  const name = requireText(input.name, 'Company name');
  const searchKey = getCompanySearchKey({ name });
  const existing = await transaction
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.searchKey, searchKey), eq(companies.type, type)))
    .get();
  const contactName = input.contactName?.trim() ?? '';
  const contactPhone = input.contactPhone?.trim() ?? '';
  // A typed contact must not be lost, and can mean another branch with the same name.
  if (existing && contactName === '' && contactPhone === '') return existing.id;

  const company = { id: context.platform.createUuid(), name, type, contactName, contactPhone };
  await transaction
    .insert(companies)
    .values({ ...company, searchKey, updatedAt: context.clock.now().toISOString() });
  await enqueueCompanyItem(context, transaction, company);
  return company.id;
}

export function enqueueCompanyItem(
  { platform }: SyncContext,
  transaction: Transaction,
  {
    id,
    name,
    type,
    contactName,
    contactPhone,
  }: Omit<Company, 'fleetPlatformAddress' | 'updatedAt'>,
): Promise<void> {
  return enqueueOutboxItem(transaction, {
    id: platform.createUuid(),
    workOrderId: null,
    entity: 'company',
    entityId: id,
    op: 'upsert',
    payload: { name, type, contactName, contactPhone },
  });
}
