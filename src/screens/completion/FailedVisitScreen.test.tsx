import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { pressButton, selectChip } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

beforeEach(async () => {
  const context = await createTestContext();
  const workOrderId = (await insertOrder(context)).id;
  await renderApp(context, { name: 'FailedVisit', params: { workOrderId } });
});

test('asks for a reason', async () => {
  await pressButton('Record the visit');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('asks for a note with the reason Other', async () => {
  await selectChip('Other');

  await pressButton('Record the visit');

  expect(await screen.findByText('Say what happened')).toBeOnTheScreen();
});

test('confirms the visit', async () => {
  await selectChip('No keys');

  await pressButton('Record the visit');

  expect(await screen.findByRole('heading', { name: 'Visit recorded' })).toBeOnTheScreen();
});
