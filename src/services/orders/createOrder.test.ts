import { createTestContext } from '@/testing/createTestContext';
import {
  insertCompany,
  insertOrder,
  insertTemplate,
  insertVehicle,
  listOutboxItems,
} from '@/testing/insertRecords';

import { createOrder, readNewOrderOptions } from './createOrder';
import { readWorkOrder } from './orderDetail';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function createAndReadOrder(overrides = {}) {
  const workOrderId = await createOrder(context, {
    company: { name: 'Harbour Couriers' },
    carrier: null,
    vehicle: { plate: 'ab-123-cd', vin: '', make: '', model: '' },
    templateId: (await insertTemplate(context)).id,
    scheduledAt: null,
    siteAddress: '',
    instructions: '',
    ...overrides,
  });
  return readWorkOrder(context, workOrderId);
}

test('creates an open order without a number, assigned to the user', async () => {
  expect(await createAndReadOrder()).toMatchObject({
    status: 'open',
    order: { number: null, assigneeId: context.user.id },
    vehicle: { plate: 'AB-123-CD' },
    company: { name: 'Harbour Couriers' },
    carrier: null,
  });
});

test('enqueues new references before the order', async () => {
  await createAndReadOrder({ carrier: { name: 'Polar Haulage' } });

  const entities = (await listOutboxItems(context)).map((item) => item.entity);
  expect(entities).toEqual(['company', 'company', 'vehicle', 'workOrder']);
});

test('reuses a known vehicle without erasing its details', async () => {
  const company = await insertCompany(context);
  const vehicle = await insertVehicle(context, { companyId: company.id, plate: 'AB 123 CD' });

  const detail = await createAndReadOrder({ company: { id: company.id } });

  expect(detail.vehicle).toEqual(vehicle);
});

test('does not reuse the vehicle of another company', async () => {
  const vehicle = await insertVehicle(context, { plate: 'AB-123-CD' });

  expect((await createAndReadOrder()).vehicle.id).not.toBe(vehicle.id);
});

test('reuses a company whose name is typed again', async () => {
  const company = await insertCompany(context, { name: 'HARBOUR couriers' });

  expect((await createAndReadOrder()).company.id).toBe(company.id);
});

test('rolls back the new company when the plate is invalid', async () => {
  const vehicle = { plate: '--', vin: '', make: '', model: '' };

  await expect(createAndReadOrder({ vehicle })).rejects.toMatchObject({ code: 'plate_required' });

  expect(await listOutboxItems(context)).toEqual([]);
});

test('refuses a self-installer', async () => {
  context.user.role = 'self_installer';

  await expect(createAndReadOrder()).rejects.toMatchObject({ code: 'technician_only' });
});

test('offers the current revision of the template that was used last', async () => {
  await insertOrder(context, { template: { revision: 1 } });
  const template = await insertTemplate(context, { revision: 2 });

  expect(await readNewOrderOptions(context)).toMatchObject({
    templates: [template],
    lastTemplateId: template.id,
  });
});
