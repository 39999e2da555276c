import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { syncNotices, syncState } from '@/database/schema/sync';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertRow } from '@/testing/insertRecords';
import { renderApp } from '@/testing/renderApp';

async function createSyncedContext(options) {
  const context = await createTestContext(options);
  const lastPulledAt = context.clock.now().toISOString();
  await insertRow(context, syncState, { id: 1, cursor: '', epoch: '', lastPulledAt });
  return context;
}

it('shows the first sync instead of an empty list until the first pull ends', async () => {
  await renderApp(await createTestContext());

  expect(await screen.findByText('Getting your work ready')).toBeOnTheScreen();
});

it('offers Create on an empty list', async () => {
  await renderApp(await createSyncedContext());

  expect(await screen.findByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

it('offers a self-installer no way to create an order', async () => {
  await renderApp(await createSyncedContext({ user: { role: 'self_installer' } }));

  await screen.findByText('Nothing to install yet');
  expect(screen.queryByRole('button', { name: /Create|New order/ })).toBeNull();
});

it('filters the list by the search text', async () => {
  const context = await createSyncedContext();
  await insertOrder(context, { vehicle: { plate: 'AB-123-CD' } });
  await insertOrder(context, { vehicle: { plate: 'GH-482-KL' } });
  await renderApp(context);
  await screen.findByText('AB-123-CD');

  await userEvent.paste(screen.getByRole('searchbox'), 'gh 482');

  await waitFor(() => expect(screen.queryByText('AB-123-CD')).not.toBeOnTheScreen());
  expect(screen.getByText('GH-482-KL')).toBeOnTheScreen();
});

it('says so when no order matches the filter', async () => {
  const context = await createSyncedContext();
  await insertOrder(context);
  await renderApp(context);

  await userEvent.press(await screen.findByRole('radio', { name: /Synced/ }));

  expect(await screen.findByText('No matching orders')).toBeOnTheScreen();
});

it('clears the search text on Show all orders', async () => {
  const context = await createSyncedContext();
  await insertOrder(context, { vehicle: { plate: 'AB-123-CD' } });
  await renderApp(context);
  await userEvent.paste(await screen.findByRole('searchbox'), 'zz 999');

  await userEvent.press(await screen.findByRole('button', { name: 'Show all orders' }));

  expect(await screen.findByText('AB-123-CD')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('resumes the order in progress at its current step', async () => {
  const context = await createSyncedContext();
  await insertOrder(context, { progress: 'in_progress' });
  await renderApp(context);

  await userEvent.press(await screen.findByRole('button', { name: 'Resume' }));

  expect(await screen.findByText('Fuse the wires close to where you tap them.')).toBeOnTheScreen();
});

it('shows a notice for a reassigned order', async () => {
  const context = await createSyncedContext();
  await insertRow(context, syncNotices, {
    workOrderId: 'order-1',
    kind: 'reassigned',
    orderNumber: 'WO-1042',
  });

  await renderApp(context);

  expect(await screen.findByText(/WO-1042 was given to someone else/)).toBeOnTheScreen();
});
