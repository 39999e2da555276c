import { and, desc, eq, sql } from 'drizzle-orm';

import type { Company, GuideTemplate, Vehicle } from '@/api/types';
import { getVehicleSearchKey } from '@/domain/searchKeys';

import type { Executor } from '../connection';
import { companies, vehicles } from '../schema/fleet';
import { type LibraryDocument, libraryDocuments, templates } from '../schema/library';
import { type WorkOrder, workOrders } from '../schema/workOrders';

export async function listCompanies(executor: Executor): Promise<Company[]> {
  return executor.select().from(companies).orderBy(companies.searchKey);
}

export async function listCurrentTemplates(executor: Executor): Promise<GuideTemplate[]> {
  return executor
    .select()
    .from(templates)
    .where(sql`(slug, revision) in (select slug, max(revision) from ${templates} group by slug)`)
    .orderBy(templates.name);
}

export async function listLibraryDocuments(executor: Executor): Promise<LibraryDocument[]> {
  return executor.select().from(libraryDocuments).orderBy(libraryDocuments.title);
}

/** A null `companyId` searches every company. */
export async function findVehicleByPlate(
  executor: Executor,
  plate: string,
  companyId: string | null,
): Promise<Vehicle | null> {
  const [vehicle] = await executor
    .select()
    .from(vehicles)
    .where(
      and(
        eq(vehicles.searchKey, getVehicleSearchKey({ plate })),
        companyId === null ? undefined : eq(vehicles.companyId, companyId),
      ),
    )
    .limit(1);
  return vehicle ?? null;
}

type OrderChoices = Pick<WorkOrder, 'companyId' | 'carrierId' | 'siteAddress'> & {
  templateSlug: string;
};

/** Without `workOrderId`, it finds the latest installation. */
export async function findOrderChoices(
  executor: Executor,
  workOrderId?: string,
): Promise<OrderChoices | undefined> {
  const { companyId, carrierId, siteAddress } = workOrders;
  return executor
    .select({ companyId, carrierId, siteAddress, templateSlug: templates.slug })
    .from(workOrders)
    .innerJoin(templates, eq(templates.id, workOrders.templateId))
    .where(workOrderId ? eq(workOrders.id, workOrderId) : eq(templates.workOrderType, 'install'))
    .orderBy(desc(sql`coalesce(${workOrders.startedAt}, ${workOrders.createdAt})`))
    .limit(1)
    .get();
}
