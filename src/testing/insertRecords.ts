import { randomUUID } from 'node:crypto';

import { attachments, deviceLinks } from '@/database/schema/evidence';
import { buildDeviceSearchKey, companies, devices, vehicles } from '@/database/schema/fleet';
import { templates } from '@/database/schema/library';
import { outboxItems } from '@/database/schema/sync';
import { commands, diagnosticRuns } from '@/database/schema/tracker';
import { workOrders } from '@/database/schema/workOrders';
import { getCompanySearchKey, getVehicleSearchKey } from '@/domain/searchKeys';

import * as builders from './builders';

/** Stores the row as a pull would, with no outbox item. */
export async function insertRow(context, table, row) {
  await context.database.runTransaction((transaction) => transaction.insert(table).values(row));
  return row;
}

export function insertCompany(context, overrides = {}) {
  const company = builders.buildCompany(overrides);
  return insertRow(context, companies, { ...company, searchKey: getCompanySearchKey(company) });
}

export function insertVehicle(context, overrides = {}) {
  const vehicle = builders.buildVehicle(overrides);
  return insertRow(context, vehicles, { ...vehicle, searchKey: getVehicleSearchKey(vehicle) });
}

export async function insertDevice(context, overrides = {}) {
  const device = builders.buildDevice(overrides);
  const searchKey = buildDeviceSearchKey(device.imei, device.serial);
  await insertRow(context, devices, { ...device, searchKey });
  return device;
}

export function insertTemplate(context, overrides = {}) {
  return insertRow(context, templates, builders.buildTemplate(overrides));
}

/** Also inserts the order's company, vehicle and template, each with its own overrides. */
export async function insertOrder(context, { company, vehicle, template, ...overrides } = {}) {
  const companyId = (await insertCompany(context, company)).id;
  const vehicleId = (await insertVehicle(context, { companyId, ...vehicle })).id;
  const templateId = (await insertTemplate(context, template)).id;
  const references = { companyId, vehicleId, templateId, assigneeId: context.user.id };
  return insertRow(context, workOrders, builders.buildWorkOrder({ ...references, ...overrides }));
}

/** Resolves to the device, with `deviceLinkId` and `workOrderId` added. */
export async function insertLinkedDevice(context, order, overrides = {}) {
  const { id: workOrderId, vehicleId, companyId, createdAt } = order;
  const device = await insertDevice(context, { vehicleId, companyId, ...overrides });
  const link = {
    id: randomUUID(),
    workOrderId,
    deviceId: device.id,
    vehicleId,
    linkedAt: createdAt,
  };
  await insertRow(context, deviceLinks, link);
  return { ...device, deviceLinkId: link.id, workOrderId };
}

export function insertDiagnosticRun(context, linkedDevice, overrides = {}) {
  const { id: deviceId, deviceLinkId, workOrderId } = linkedDevice;
  const ranAt = context.clock.now().toISOString();
  const fields = { deviceId, deviceLinkId, workOrderId, ranAt, ...overrides };
  return insertRow(context, diagnosticRuns, builders.buildDiagnosticRun(fields));
}

export function insertCommand(context, { id: deviceId, workOrderId }, overrides = {}) {
  return insertRow(
    context,
    commands,
    builders.buildCommand({ deviceId, workOrderId, ...overrides }),
  );
}

export function insertAttachment(context, order, overrides = {}) {
  const fields = { workOrderId: order.id, uploadState: 'uploaded', ...overrides };
  return insertRow(context, attachments, builders.buildAttachment(fields));
}

export function listOutboxItems(context) {
  return context.database.reader.select().from(outboxItems).orderBy(outboxItems.sequence);
}
