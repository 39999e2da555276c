import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { insertDevice } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

test.each([
  ['saves a new ICCID', '8944 1000 3012 3456 789', '8944100030123456789'],
  ['refuses a short ICCID', '8944', 'An ICCID has 18 to 22 digits.'],
  ['refuses to clear a stored ICCID', '', 'Fill in this field.'],
])('%s', async (_name, text, expectedText) => {
  const context = await createTestContext();
  const device = await insertDevice(context, { iccid: '8933010000000000001' });
  await renderApp(context, { name: 'DeviceDetail', params: { deviceId: device.id } });
  await pressButton('Edit SIM card');
  await fillField('ICCID', text);

  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
