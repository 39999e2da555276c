import { workOrders } from '@/database/schema/workOrders';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertTemplate, listOutboxItems } from '@/testing/insertRecords';

import { readWorkOrder } from './orderDetail';
import { saveCurrentStep, saveStepResult } from './steps';

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context);
});

function saveValues(values, options = {}) {
  return saveStepResult(context, { workOrderId: order.id, stepId: 'power', values, ...options });
}

test('merges overlapping saves by requirement, in call order', async () => {
  await Promise.all([
    saveValues({ voltage: '1' }),
    saveValues({ fused: true }),
    saveValues({ voltage: '12,' }),
  ]);

  const { stepResults } = await readWorkOrder(context, order.id);
  expect(stepResults).toMatchObject([
    { values: { voltage: '12,', fused: true }, completedAt: null },
  ]);
});

test('enqueues the start of the intervention before the first value', async () => {
  await saveValues({ fused: true });

  expect(await listOutboxItems(context)).toMatchObject([
    { entity: 'intervention', payload: { pinnedTemplateId: order.templateId } },
    { entity: 'stepResult', payload: { values: { fused: true } } },
  ]);
});

test('keeps a step confirmed after a later edit', async () => {
  await saveValues({}, { isConfirmed: true });
  await saveValues({ fused: true });

  expect((await readWorkOrder(context, order.id)).doneStepIds).toEqual(['power']);
});

test('keeps the pinned revision when an admin changes the template', async () => {
  await saveCurrentStep(context, { workOrderId: order.id, stepId: 'power' });
  const templateId = (await insertTemplate(context, { revision: 2 })).id;

  await context.database.runTransaction((transaction) =>
    transaction.update(workOrders).set({ templateId }),
  );

  expect((await readWorkOrder(context, order.id)).template.revision).toBe(1);
});

test.each([{ progress: 'completed' }, { cancelledAt: '2026-03-01T12:00:00Z' }])(
  'refuses a value on an order with %j',
  async (overrides) => {
    order = await insertOrder(context, overrides);

    await expect(saveValues({ fused: true })).rejects.toMatchObject({ code: 'order_read_only' });
  },
);
