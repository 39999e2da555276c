import type { Company, GuideTemplate } from '@/api/types';
import {
  findOrderChoices,
  findVehicleByPlate,
  listCompanies,
  listCurrentTemplates,
} from '@/database/queries/referenceData';
import { type WorkOrder, workOrders } from '@/database/schema/workOrders';

import type { ServiceContext } from '../context';
import { requireTechnician } from '../recordError';
import { type CompanyInput, resolveCompanyId } from './companies';
import { enqueueOrderHeader } from './orderChange';
import { upsertVehicle, type VehicleInput } from './vehicles';

export interface NewOrderInput {
  company: CompanyInput;
  carrier: CompanyInput | null;
  vehicle: VehicleInput;
  templateId: string;
  scheduledAt: string | null;
  siteAddress: string;
  instructions: string;
}

export interface NewOrderOptions {
  customers: Company[];
  carriers: Company[];
  templates: GuideTemplate[];
  /** The latest company and installation template, which the next one usually repeats. */
  lastCompanyId: string | null;
  lastTemplateId: string | null;
  /** Set only for the next vehicle after a given order. */
  site: Pick<WorkOrder, 'carrierId' | 'siteAddress'> | null;
}

export async function readNewOrderOptions(
  { database }: ServiceContext,
  previousOrderId?: string,
): Promise<NewOrderOptions> {
  const companies = await listCompanies(database.reader);
  const templates = await listCurrentTemplates(database.reader);
  const latest = await findOrderChoices(database.reader, previousOrderId);
  return {
    customers: companies.filter((company) => company.type === 'customer'),
    carriers: companies.filter((company) => company.type === 'carrier'),
    templates,
    lastCompanyId: latest?.companyId ?? null,
    lastTemplateId: templates.find(({ slug }) => slug === latest?.templateSlug)?.id ?? null,
    site:
      previousOrderId && latest
        ? { carrierId: latest.carrierId, siteAddress: latest.siteAddress }
        : null,
  };
}

/** Resolves to the id of the new order. */
export async function createOrder(context: ServiceContext, input: NewOrderInput): Promise<string> {
  requireTechnician(context, 'createOrder');
  return context.database.runTransaction(async (transaction) => {
    const companyId = await resolveCompanyId(context, transaction, input.company, 'customer');
    const carrierId =
      input.carrier && (await resolveCompanyId(context, transaction, input.carrier, 'carrier'));
    // An empty field on a new order must not erase what is known about the vehicle.
    const known = await findVehicleByPlate(transaction, input.vehicle.plate, companyId);
    const vehicleId = await upsertVehicle(context, transaction, companyId, {
      plate: known?.plate ?? input.vehicle.plate,
      vin: input.vehicle.vin.trim() || (known?.vin ?? ''),
      make: input.vehicle.make.trim() || (known?.make ?? ''),
      model: input.vehicle.model.trim() || (known?.model ?? ''),
    });

    const order = await transaction
      .insert(workOrders)
      .values({
        id: context.platform.createUuid(),
        version: 0,
        vehicleId,
        companyId,
        carrierId,
        templateId: input.templateId,
        assigneeId: context.user.id,
        scheduledAt: input.scheduledAt,
        siteAddress: input.siteAddress.trim() || null,
        instructions: input.instructions.trim() || null,
        createdAt: context.clock.now().toISOString(),
        progress: 'open',
      })
      .returning()
      .get();
    await enqueueOrderHeader({ context, transaction, order });
    return order.id;
  });
}
