import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertTemplate } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const KNOWN_VEHICLE = { plate: 'GH-482', vin: 'WF0XXXTTGXKA12345', make: 'Iveco' };

async function renderForm() {
  const context = await createTestContext();
  await insertOrder(context, { vehicle: KNOWN_VEHICLE });
  await renderApp(context, { name: 'NewOrder' });
}

it('needs only the plate when the company and template repeat', async () => {
  await renderForm();
  await fillField('Plate', 'ab-123-cd');

  await pressButton('Create order');

  expect(await screen.findByLabelText('Correct vehicle AB-123-CD')).toBeOnTheScreen();
});

it('shows an error under an empty plate', async () => {
  await renderForm();
  await screen.findByLabelText('Plate');

  await pressButton('Create order');

  expect(await screen.findByText(/Enter the .*plate/)).toBeOnTheScreen();
});

it('creates the first company inline', async () => {
  const context = await createTestContext();
  await insertTemplate(context);
  await renderApp(context, { name: 'NewOrder' });
  await fillField('Company name', 'Harbour Couriers');
  await fillField('Plate', 'AB-123-CD');

  await pressButton('Create order');

  expect(await screen.findByText('Harbour Couriers')).toBeOnTheScreen();
});

it('selects no template for a first order when there are several', async () => {
  const context = await createTestContext();
  await insertTemplate(context);
  await insertTemplate(context, { slug: 'fuel-level-sensor', name: 'Fuel level sensor' });

  await renderApp(context, { name: 'NewOrder' });

  expect(await screen.findByRole('button', { name: 'Choose a kit' })).toBeOnTheScreen();
});

it('fills the vehicle from a known plate', async () => {
  await renderForm();

  await fillField('Plate', 'gh 482');

  expect(await screen.findByDisplayValue(KNOWN_VEHICLE.vin)).toBeOnTheScreen();
});

it('clears the filled VIN when the plate stops matching', async () => {
  await renderForm();
  await fillField('Plate', 'GH-482');
  await screen.findByDisplayValue(KNOWN_VEHICLE.vin);

  await fillField('Plate', 'GH-482-KL');

  await waitFor(() => expect(screen.getByLabelText('VIN (optional)')).toHaveDisplayValue(''));
});

it('warns of a VIN that is not 17 valid characters', async () => {
  await renderForm();

  await fillField('VIN (optional)', 'WF0123');

  expect(await screen.findByText(/A VIN has 17 characters/)).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderForm();
  await fillField('Plate', 'AB-123-CD');

  await pressButton('Go back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
