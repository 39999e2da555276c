import { screen } from '@testing-library/react-native';

import { handovers } from '@/database/schema/tracker';
import { buildHandover } from '@/testing/builders';
import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { buildErrorResponse } from '@/testing/fakeServer';
import { insertRow } from '@/testing/insertRecords';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

function renderOrder({ context, order }) {
  return renderApp(context, { name: 'OrderDetail', params: { workOrderId: order.id } });
}

async function renderFailedHandover() {
  const syncedOrder = { progress: 'completed', syncedAt: '2026-03-02T08:30:00.000Z' };
  const fixture = await createTrackerFixture({ order: syncedOrder });
  const handover = buildHandover({ workOrderId: fixture.order.id, deviceId: fixture.device.id });
  const failure = { status: 'failed', errorCode: 'no_response' };
  await insertRow(fixture.context, handovers, { ...handover, ...failure });
  await renderOrder(fixture);
  return { handlers: fixture.server.handlers, handover };
}

test('says that the handover of an unsynced order follows the sync', async () => {
  const company = { fleetPlatformAddress: 'fleet.example.com:5027' };

  await renderOrder(await createTrackerFixture({ order: { progress: 'completed', company } }));

  expect(await screen.findByText('Handover after sync')).toBeOnTheScreen();
});

test('shows the cause of a failed handover', async () => {
  await renderFailedHandover();

  expect(await screen.findByText(/The tracker did not respond/)).toBeOnTheScreen();
});

test('follows a retried handover until it is done', async () => {
  const { handlers, handover } = await renderFailedHandover();
  handlers[`/handovers/${handover.id}/retry`] = () => ({ ...handover, status: 'pending' });
  handlers[`/handovers/${handover.id}`] = () => handover;

  await pressButton('Retry handover');

  expect(await screen.findByText('Handed over')).toBeOnTheScreen();
});

test('shows why the server refused a retry', async () => {
  const { handlers, handover } = await renderFailedHandover();
  handlers[`/handovers/${handover.id}/retry`] = () =>
    buildErrorResponse(409, 'fleet_platform_missing');

  await pressButton('Retry handover');

  expect(await screen.findByText(/no longer has a fleet platform address/)).toBeOnTheScreen();
});
