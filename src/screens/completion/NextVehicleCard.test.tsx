import { screen } from '@testing-library/react-native';

import { workOrders } from '@/database/schema/workOrders';
import { createTestContext } from '@/testing/createTestContext';
import { insertCompany, insertOrder } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

let context, order;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context, {
    progress: 'completed',
    completedAt: '2026-03-02T09:00:00Z',
    carrierId: (await insertCompany(context, { type: 'carrier' })).id,
    siteAddress: 'Depot 2, Canal Road',
    template: { slug: 'tracker-removal', workOrderType: 'removal' },
  });
  await insertOrder(context, { number: 'WO-2001', siteAddress: 'Quay Street' });
});

async function pressNextVehicle() {
  await renderApp(context, { name: 'Confirmation', params: { workOrderId: order.id } });
  await pressButton(/Next vehicle/);
}

test('opens the next order at the same site', async () => {
  await insertOrder(context, { number: 'WO-2002', siteAddress: 'depot 2 canal road' });

  await pressNextVehicle();

  expect(await screen.findByRole('heading', { name: 'WO-2002' })).toBeOnTheScreen();
});

test('starts an order like the last one from only a plate', async () => {
  const { companyId, carrierId, siteAddress, templateId } = order;
  await pressNextVehicle();
  await fillField('Plate', 'EF-456-GH');

  await pressButton('Create order');

  await screen.findByLabelText('Correct vehicle EF-456-GH');
  expect(await context.database.reader.select().from(workOrders)).toContainEqual(
    expect.objectContaining({ number: null, companyId, carrierId, siteAddress, templateId }),
  );
});

test('skips an order for a later day', async () => {
  await insertOrder(context, {
    siteAddress: order.siteAddress,
    scheduledAt: '2099-01-05T09:00:00Z',
  });

  await pressNextVehicle();

  expect(await screen.findByRole('heading', { name: 'New order' })).toBeOnTheScreen();
});
