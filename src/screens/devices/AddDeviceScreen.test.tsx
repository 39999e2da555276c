import { screen, waitFor } from '@testing-library/react-native';

import { readWorkOrder } from '@/services/orders/orderDetail';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { buildDevice } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { createFakeServer } from '@/testing/fakeServer';
import { insertDevice, insertOrder, insertVehicle } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const SEARCH_LABEL = 'IMEI, serial or plate';
const COMPANY_ID = '00000000-0000-4000-8000-0000000000c1';
const OTHER_VEHICLE_ID = '00000000-0000-4000-8000-0000000000a1';

async function renderAddDevice({ user, device, serverDevices = [], isOnline = true } = {}) {
  const server = createFakeServer();
  server.handlers['/devices'] = () => ({ devices: serverDevices, vehicles: [], companies: [] });
  const context = await createTestContext({ user, fetch: server.fetch });
  context.platform.fake.setOnline(isOnline);
  useSyncStatusStore.setState({ isOnline });
  const order = await insertOrder(context, { company: { id: COMPANY_ID } });
  await insertVehicle(context, { id: OTHER_VEHICLE_ID, plate: 'FT-907-RS' });
  await insertDevice(context, device);
  await renderApp(context, { name: 'AddDevice', params: { workOrderId: order.id } });
  return { readOrder: () => readWorkOrder(context, order.id) };
}

function waitForPreviousScreen() {
  return screen.findByRole('heading', { name: 'Work orders' });
}

describe('search', () => {
  test('finds a cached device by serial while offline', async () => {
    await renderAddDevice({ isOnline: false });

    await fillField(SEARCH_LABEL, '1102447719');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Showing devices on this phone.')).toBeOnTheScreen();
  });

  test("adds the server's matches to the local ones", async () => {
    await renderAddDevice({ serverDevices: [buildDevice({ imei: '352093086441820' })] });

    await fillField(SEARCH_LABEL, '4182');

    expect(await screen.findByText('2 matches')).toBeOnTheScreen();
  });

  test('rejects an IMEI with an invalid check digit', async () => {
    await renderAddDevice();

    await fillField(SEARCH_LABEL, '490154203237510');

    expect(await screen.findByText(/check digit/)).toBeOnTheScreen();
  });

  test('applies no check digit to a known serial of 15 digits', async () => {
    await renderAddDevice({ device: { serial: '490154203237510' } });

    await fillField(SEARCH_LABEL, '490154203237510');

    await screen.findByText('1 match');
    expect(screen.queryByText(/check digit/)).toBeNull();
  });
});

describe('linking', () => {
  test('links a device in stock and goes back', async () => {
    const { readOrder } = await renderAddDevice();

    await pressButton(/Teltonika FMB130/);

    await waitForPreviousScreen();
    expect((await readOrder()).devices).toMatchObject([{ serial: '1102447719' }]);
  });

  test('records the previous vehicle after a confirmed relink', async () => {
    const { readOrder } = await renderAddDevice({ device: { vehicleId: OTHER_VEHICLE_ID } });
    await pressButton(/Teltonika FMB130/);

    await pressButton('Move it here');

    await waitForPreviousScreen();
    expect((await readOrder()).notes[0].text).toContain('FT-907-RS');
  });

  test('links nothing when the relink is cancelled', async () => {
    const { readOrder } = await renderAddDevice({ device: { vehicleId: OTHER_VEHICLE_ID } });
    await pressButton(/Teltonika FMB130/);

    await pressButton('Cancel');

    expect((await readOrder()).devices).toEqual([]);
  });

  test('asks before linking a model that is not in the template', async () => {
    await renderAddDevice({ device: { model: 'Teltonika FMB003' } });

    await pressButton(/Teltonika FMB003/);

    expect(await screen.findByRole('button', { name: 'Link anyway' })).toBeOnTheScreen();
  });
});

describe('new device', () => {
  test('is created and linked from an unknown valid IMEI, offline', async () => {
    const { readOrder } = await renderAddDevice({ isOnline: false });
    await fillField(SEARCH_LABEL, '490154203237518');
    await pressButton('Add this device');
    await fillField('Serial number', 'ab-1234');

    await pressButton('Link device');

    await waitForPreviousScreen();
    expect((await readOrder()).devices).toMatchObject([
      { imei: '490154203237518', serial: 'AB1234', model: 'Teltonika FMB130' },
    ]);
  });

  test('needs a serial', async () => {
    await renderAddDevice();
    await pressButton('New device');

    await pressButton('Link device');

    expect(await screen.findByText(/has 4 to 30 letters or digits/)).toBeOnTheScreen();
  });

  test('needs confirmation if its IMEI is already on another vehicle', async () => {
    await renderAddDevice({ device: { vehicleId: OTHER_VEHICLE_ID } });
    await pressButton('New device');
    await fillField('IMEI', '352093086418273');
    await fillField('Serial number', '1102447719');

    await pressButton('Link device');

    expect(await screen.findByText('Move this tracker?')).toBeOnTheScreen();
  });
});

describe('self-installer', () => {
  const user = { role: 'self_installer', companyId: COMPANY_ID, featureSelfInstall: true };

  test('links a device from the server by its full IMEI', async () => {
    const device = buildDevice({ imei: '352093089041825', companyId: COMPANY_ID });
    const { readOrder } = await renderAddDevice({ user, serverDevices: [device] });
    await fillField('IMEI or serial number', '35 209308 904182 5');

    await pressButton('Add tracker');

    await waitFor(async () =>
      expect((await readOrder()).devices).toMatchObject([{ id: device.id }]),
    );
  });

  test('cannot link by part of a serial', async () => {
    await renderAddDevice({ user, device: { companyId: COMPANY_ID } });
    await fillField('IMEI or serial number', '11024477');

    await pressButton('Add tracker');

    expect(await screen.findByText(/not available for your vehicle/)).toBeOnTheScreen();
  });
});
