import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const DEVICES_TAB = { name: 'Tabs', params: { screen: 'Devices' } };

test('shows the empty state without devices', async () => {
  await renderApp(await createTestContext(), DEVICES_TAB);

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

test('says that the results are local when the server search fails', async () => {
  await renderApp(await createTestContext(), DEVICES_TAB);

  await fillField('IMEI, serial or plate', '4182');

  expect(await screen.findByText(/The server search failed/)).toBeOnTheScreen();
});

test("opens a device's details with the order that linked it", async () => {
  const { context } = await createTrackerFixture();
  await renderApp(context, DEVICES_TAB);

  await pressButton(/Teltonika FMB130/);

  expect(await screen.findByText('WO-1042 · AB-123-CD')).toBeOnTheScreen();
});

test('highlights the searched part of a serial', async () => {
  const { context } = await createTrackerFixture();
  await renderApp(context, DEVICES_TAB);

  await fillField('IMEI, serial or plate', '24477');

  expect(await screen.findByText('24477')).toBeOnTheScreen();
});
