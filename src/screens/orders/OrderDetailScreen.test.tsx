import { screen, waitFor } from '@testing-library/react-native';

import { libraryDocuments } from '@/database/schema/library';
import { syncConflicts } from '@/database/schema/sync';
import { buildLibraryDocument } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder, insertRow } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const COMPLETED = { progress: 'completed', completedAt: '2026-03-02T08:45:00.000Z' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderOrder(order) {
  await renderApp(context, { name: 'OrderDetail', params: { workOrderId: order.id } });
  await screen.findByText('Ford Transit');
}

it('opens the guide on Start', async () => {
  await renderOrder(await insertOrder(context));

  await pressButton('Start intervention');

  expect(await screen.findByText('Connect the power')).toBeOnTheScreen();
});

it('disables Export with its reason until the order has synced', async () => {
  await renderOrder(await insertOrder(context, COMPLETED));

  expect(screen.getByRole('button', { name: /once this order has synced/ })).toBeDisabled();
});

it('makes Export the primary action of a synced order', async () => {
  await renderOrder(await insertOrder(context, { ...COMPLETED, syncedAt: COMPLETED.completedAt }));

  await pressButton('Export report');

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

it('shows Cancelled as the status of a cancelled order', async () => {
  await renderOrder(await insertOrder(context, { cancelledAt: COMPLETED.completedAt }));

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('uses the self-install wording for a self-installer', async () => {
  context.user.role = 'self_installer';

  await renderOrder(await insertOrder(context));

  expect(screen.getByRole('button', { name: 'Start installation' })).toBeOnTheScreen();
  expect(screen.queryByText(/intervention|diagnostics|IMEI|customer/i)).toBeNull();
});

it('offers no change to a completed order', async () => {
  await renderOrder(await insertOrder(context, COMPLETED));

  expect(screen.queryByRole('button', { name: /^(Add|Attach|Correct|Resume)/ })).toBeNull();
});

it('shows that a completed order has no location', async () => {
  await renderOrder(await insertOrder(context, COMPLETED));

  expect(screen.getByText('No location')).toBeOnTheScreen();
});

it('lists the old and new value of an overwritten field', async () => {
  const order = await insertOrder(context);
  const conflict = { field: 'siteAddress', oldValue: 'Depot 2', newValue: 'Depot 5' };
  await insertRow(context, syncConflicts, { workOrderId: order.id, ...conflict });

  await renderOrder(order);

  expect(await screen.findByText('Site: Depot 2 → Depot 5')).toBeOnTheScreen();
});

it('opens the site address in the map app', async () => {
  await renderOrder(await insertOrder(context, { siteAddress: '14 Canal Road' }));

  await pressButton('Directions to the site');

  expect(context.platform.fake.openedAddresses).toEqual(['14 Canal Road']);
});

it('corrects a mistyped plate', async () => {
  await renderOrder(await insertOrder(context));
  await pressButton('Correct vehicle AB-123-CD');
  await fillField('Plate', 'AB-132-CD');

  await pressButton('Save');

  expect(await screen.findByLabelText('Correct vehicle AB-132-CD')).toBeOnTheScreen();
});

it('removes a wrongly linked device', async () => {
  const order = await insertOrder(context);
  await insertLinkedDevice(context, order);
  await renderOrder(order);
  await pressButton(/Teltonika FMB130/);

  await pressButton(/Remove from this order/);

  expect(await screen.findByText('No tracker linked yet')).toBeOnTheScreen();
});

it('adds a note', async () => {
  await renderOrder(await insertOrder(context));
  await pressButton('Add note');
  await fillField('Note', 'Fuse box cover was cracked');

  await pressButton('Save');

  expect(await screen.findByText('Fuse box cover was cracked')).toBeOnTheScreen();
});

it('reopens an unsaved note without the error of its failed save', async () => {
  await renderOrder(await insertOrder(context));
  jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButton('Add note');
  await fillField('Note', 'Fuse box cover was cracked');
  await pressButton('Save');
  await screen.findByText(/Something went wrong/);
  await pressButton('Cancel');

  await pressButton('Add note');

  await waitFor(() => expect(screen.queryByText(/Something went wrong/)).toBeNull());
  expect(screen.getByDisplayValue('Fuse box cover was cracked')).toBeOnTheScreen();
});

it('attaches a manual from the library', async () => {
  await insertRow(context, libraryDocuments, buildLibraryDocument());
  await renderOrder(await insertOrder(context));
  await pressButton('Attach document');

  await pressButton(/Wiring manual/);

  expect(await screen.findByText('Wiring manual.pdf')).toBeOnTheScreen();
});

it('explains why a picked file is refused', async () => {
  const { fake } = context.platform;
  fake.pickedDocument = fake.createTemporaryFile('notes.txt', 'text/plain', 'text');
  await renderOrder(await insertOrder(context));
  await pressButton('Attach document');

  await pressButton(/Pick a file/);

  expect(await screen.findByText(/Only PDF/)).toBeOnTheScreen();
});
