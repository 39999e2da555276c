import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { readWorkOrder } from '@/services/orders/orderDetail';
import { saveStepResult } from '@/services/orders/steps';
import { buildRequirement } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { insertGuideOrder, renderGuide } from '@/testing/renderGuide';

const VOLTAGE = { id: 'voltage', type: 'number', label: 'Voltage', min: 10, max: 30, unit: 'V' };
const SERIAL = { id: 'serial', type: 'serial', label: 'Serial', prefill: 'device_serial' };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function insertOrderWithInput(requirement) {
  const requirements = [buildRequirement(requirement)];
  return insertGuideOrder(context, { requirements }, { currentStepId: 'power' });
}

test.each([
  ['photo', 'Add this photo to continue'],
  ['serial', 'Enter this number to continue'],
  ['check', 'Tick this box to continue'],
  ['number', 'Enter this value to continue'],
  ['note', 'Write this note to continue'],
  ['choice', 'Choose one to continue'],
])('highlights a missing %s and keeps Next disabled', async (type, message) => {
  await renderGuide(context, await insertOrderWithInput({ type }));

  await pressButton('Next');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('enables Next once a choice is made', async () => {
  await renderGuide(context, await insertOrderWithInput({ type: 'choice', options: ['Battery'] }));

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Battery' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());
});

test('stores a half-typed number', async () => {
  const order = await insertOrderWithInput(VOLTAGE);
  await renderGuide(context, order);

  await fillField('Voltage', '12,');

  await waitFor(async () =>
    expect((await readWorkOrder(context, order.id)).stepResults).toMatchObject([
      { values: { voltage: '12,' } },
    ]),
  );
});

test('names the range for a number outside it', async () => {
  await renderGuide(context, await insertOrderWithInput(VOLTAGE));

  await fillField('Voltage', '9');

  expect(await screen.findByText('Expected 10 to 30 V. Check the reading.')).toBeOnTheScreen();
});

test('shows no error while the number is being typed', async () => {
  await renderGuide(context, await insertOrderWithInput(VOLTAGE));

  await fireEventAsync(screen.getByLabelText('Voltage'), 'focus');
  await fillField('Voltage', '1');

  await screen.findByDisplayValue('1');
  expect(screen.queryByText(/Check the reading/)).not.toBeOnTheScreen();
});

test('shows a failed save and keeps the typed value', async () => {
  await renderGuide(context, await insertOrderWithInput(VOLTAGE));
  jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

  await fillField('Voltage', '12.6');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12.6')).toBeOnTheScreen();
});

test('prefills the serial of the linked device', async () => {
  const order = await insertOrderWithInput(SERIAL);
  await insertLinkedDevice(context, order, { serial: 'SN7701' });

  await renderGuide(context, order);

  expect(await screen.findByDisplayValue('SN7701')).toBeOnTheScreen();
});

test('offers the linked serial instead of a different one', async () => {
  const order = await insertOrderWithInput(SERIAL);
  await saveStepResult(context, {
    workOrderId: order.id,
    stepId: 'power',
    values: { serial: 'SN0001' },
  });
  await insertLinkedDevice(context, order, { serial: 'SN7701' });
  await renderGuide(context, order);

  await pressButton('Use linked serial');

  expect(await screen.findByDisplayValue('SN7701')).toBeOnTheScreen();
});
