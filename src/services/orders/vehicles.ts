import type { Vehicle } from '@/api/types';
import type { Transaction } from '@/database/connection';
import { enqueueOutboxItem } from '@/database/outbox';
import { findVehicleByPlate } from '@/database/queries/referenceData';
import { vehicles } from '@/database/schema/fleet';
import { formatPlate, normalizeIdentifier, validatePlate } from '@/domain/identifiers';
import { getVehicleSearchKey } from '@/domain/searchKeys';

import type { ServiceContext, SyncContext } from '../context';
import { RecordError } from '../recordError';

export interface VehicleInput {
  plate: string;
  vin: string;
  make: string;
  model: string;
}

const VEHICLE_FIELDS = ['plate', 'vin', 'make', 'model'] as const;

/** Updates the company's vehicle with this plate, or creates it. Resolves to its id. */
export async function upsertVehicle(
  context: ServiceContext,
  transaction: Transaction,
  companyId: string,
  input: VehicleInput,
): Promise<string> {
  const plateError = validatePlate(input.plate);
  if (plateError) throw new RecordError(plateError, `plate "${input.plate}" is invalid`);

  const payload = {
    companyId,
    plate: formatPlate(input.plate),
    vin: normalizeIdentifier(input.vin) || null,
    make: input.make.trim(),
    model: input.model.trim(),
  };
  const existing = await findVehicleByPlate(transaction, input.plate, companyId);
  if (existing && VEHICLE_FIELDS.every((field) => existing[field] === payload[field])) {
    return existing.id;
  }

  const id = existing?.id ?? context.platform.createUuid();
  await transaction
    .insert(vehicles)
    .values({ ...payload, id, searchKey: getVehicleSearchKey(payload) })
    .onConflictDoUpdate({ target: vehicles.id, set: payload });
  await enqueueVehicleItem(context, transaction, { ...payload, id });
  return id;
}

export function enqueueVehicleItem(
  { platform }: SyncContext,
  transaction: Transaction,
  { id, companyId, plate, vin, make, model }: Vehicle,
): Promise<void> {
  return enqueueOutboxItem(transaction, {
    id: platform.createUuid(),
    workOrderId: null,
    entity: 'vehicle',
    entityId: id,
    op: 'upsert',
    payload: { companyId, plate, vin, make, model },
  });
}
