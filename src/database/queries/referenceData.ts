import { and, desc, eq, sql } from 'drizzle-orm';

import type { Company, GuideTemplate, Vehicle } from '@/api/types';
import { getVehicleSearchKey } from '@/domain/searchKeys';

import type { Executor } from '../connection';
import { companies, vehicles } from '../schema/fleet';
import { type LibraryDocument, libraryDocuments, templates } from '../schema/library';
import { workOrders } from '../schema/workOrders';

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

export async function findLatestOrderChoices(
  executor: Executor,
): Promise<{ companyId: string; templateSlug: string } | undefined> {
  return executor
    .select({ companyId: workOrders.companyId, templateSlug: templates.slug })
    .from(workOrders)
    .innerJoin(templates, eq(templates.id, workOrders.templateId))
    .orderBy(desc(sql`coalesce(${workOrders.startedAt}, ${workOrders.createdAt})`))
    .limit(1)
    .get();
}
