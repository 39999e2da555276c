import { act, screen } from '@testing-library/react-native';

import { workOrders } from '@/database/schema/workOrders';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { renderApp } from '@/testing/renderApp';

const COMPLETED_AT = '2026-03-02T09:00:00Z';

let context;
beforeEach(async () => {
  context = await createTestContext();
  useSyncStatusStore.setState({ isOnline: true });
  const order = await insertOrder(context, { progress: 'completed', completedAt: COMPLETED_AT });
  await renderApp(context, { name: 'Confirmation', params: { workOrderId: order.id } });
  await screen.findByText('Uploading');
});

function updateOrder(values) {
  return act(() =>
    context.database.runTransaction((transaction) => transaction.update(workOrders).set(values)),
  );
}

test('keeps its heading when the report is ready', async () => {
  await updateOrder({ syncedAt: COMPLETED_AT });

  await screen.findByText('Report ready');
  expect(screen.getByRole('heading', { name: 'Completed' })).toBeOnTheScreen();
});

test('says that the order is saved while offline', async () => {
  await act(async () => useSyncStatusStore.setState({ isOnline: false }));

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

test('opens the order when the server refuses the completion', async () => {
  await updateOrder({ progress: 'in_progress', completedAt: null });

  expect(await screen.findByRole('heading', { name: 'WO-1042' })).toBeOnTheScreen();
});
