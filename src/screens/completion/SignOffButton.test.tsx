import { fireEvent, screen } from '@testing-library/react-native';

import { saveSignature } from '@/services/completion/draft';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function pressSignOff({ isSigned = true, inputTests = ['ignition'] } = {}) {
  const context = await createTestContext();
  const { workOrderId } = await insertLinkedDevice(
    context,
    await insertOrder(context, { template: { inputTests } }),
  );
  if (isSigned)
    await saveSignature(context, { workOrderId, image: context.platform.fake.createSignature() });
  await renderApp(context, { name: 'Complete', params: { workOrderId } });
  await pressButton('Sign now, test later');
}

async function saveReading(keyOffText, keyOnText) {
  await fillField('Key off', keyOffText);
  await fillField('Key on', keyOnText);
  await pressButton('Save and test later');
}

test('asks for the signature first', async () => {
  await pressSignOff({ isSigned: false });

  expect(await screen.findByText(/^Get a signature/)).toBeOnTheScreen();
});

test('refuses the reading of a constant feed', async () => {
  await pressSignOff();

  await saveReading('12,6', '12,6');

  expect(await screen.findByText(/^Expect 0 to 1 V/)).toBeOnTheScreen();
});

test('leaves the order waiting for diagnostics', async () => {
  await pressSignOff();

  await saveReading('0', '12,6');

  expect(await screen.findByRole('heading', { name: 'Waiting for diagnostics' })).toBeOnTheScreen();
});

test('needs no reading for a template without a key test', async () => {
  await pressSignOff({ inputTests: [] });

  await pressButton('Save and test later');

  expect(await screen.findByRole('heading', { name: 'Waiting for diagnostics' })).toBeOnTheScreen();
});

test('reopens the work after a confirmation', async () => {
  await pressSignOff();
  await saveReading('0', '12,6');
  await pressButton('View order');
  await pressButton('Reopen');
  await screen.findByText('Reopen the work?');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Reopen' }).at(-1));

  expect(await screen.findByText('Customer signs here')).toBeOnTheScreen();
});
