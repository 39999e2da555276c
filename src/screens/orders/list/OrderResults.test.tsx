import { screen, userEvent } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { renderApp } from '@/testing/renderApp';

import { EmptyOrderList } from './EmptyOrderList';

jest.mock('./EmptyOrderList', () => ({ EmptyOrderList: jest.fn(() => null) }));

test('does not render the state without orders while a cleared search loads', async () => {
  const context = await createTestContext();
  await insertOrder(context, { vehicle: { plate: 'AB-123-CD' } });
  await renderApp(context);
  await userEvent.paste(await screen.findByRole('searchbox'), 'zz 999');

  await userEvent.press(await screen.findByRole('button', { name: 'Show all orders' }));

  await screen.findByText('AB-123-CD');
  expect(EmptyOrderList).not.toHaveBeenCalled();
});
