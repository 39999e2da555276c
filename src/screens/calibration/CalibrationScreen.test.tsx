import { screen } from '@testing-library/react-native';

import { saveCalibrationPoint } from '@/services/calibrations/calibrationPoints';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const TANK_POINTS = [
  { referenceValue: 0, rawValue: 100 },
  { referenceValue: 20, rawValue: 300 },
];

async function renderCalibration(sensor, { points = [], reading, isOnline = true, user } = {}) {
  const { context, server, link, order, device } = await createTrackerFixture({ user });
  for (const point of points) await saveCalibrationPoint(context, { ...link, sensor, point });
  server.handlers['/sensor-readings'] = () => ({
    rawValue: null,
    remediationKey: null,
    ...reading,
  });
  context.platform.fake.setOnline(isOnline);
  useSyncStatusStore.setState({ isOnline });
  const params = { workOrderId: order.id, deviceId: device.id, sensor };
  await renderApp(context, { name: 'Calibration', params });
}

describe('temperature probe', () => {
  test('stores the offset to a negative temperature, typed without a minus key', async () => {
    await renderCalibration('temperature_1', { reading: { rawValue: -18.6 } });
    await fillField('Reference thermometer', '18');
    await pressButton('Change the sign of Reference thermometer');

    await pressButton('Read probe and save');

    expect(await screen.findByText('Offset +0.6 °C')).toBeOnTheScreen();
  });

  test('refuses an implausible offset', async () => {
    await renderCalibration('temperature_1', { reading: { rawValue: -18.6 } });
    await fillField('Reference thermometer', '18');

    await pressButton('Read probe and save');

    expect(await screen.findByText(/over 10 °C apart/)).toBeOnTheScreen();
  });

  test('explains why the tracker gave no reading', async () => {
    await renderCalibration('temperature_1', { reading: { remediationKey: 'sensor_error' } });

    await pressButton('Read tracker');

    expect(await screen.findByText(/The sensor sent an error/)).toBeOnTheScreen();
  });

  test('lets a self-installer calibrate', async () => {
    const user = { role: 'self_installer', featureSelfInstall: true };
    await renderCalibration('temperature_1', { user, reading: { rawValue: 4.5 } });
    await fillField('Reference thermometer', '4,1');

    await pressButton('Read probe and save');

    expect(await screen.findByText('Offset -0.4 °C')).toBeOnTheScreen();
  });
});

describe('fuel sensor', () => {
  test('adds the next equal portion in one tap', async () => {
    await renderCalibration('fuel_level_1', { points: TANK_POINTS, reading: { rawValue: 490 } });

    await pressButton('Read and add row');

    expect(await screen.findByText('3 rows, up to 40 L')).toBeOnTheScreen();
  });

  test('prepares the next row after one that was typed offline', async () => {
    await renderCalibration('fuel_level_1', { points: TANK_POINTS, isOnline: false });
    await fillField('Litres in the tank', '45');
    await fillField('Raw reading', '540');

    await pressButton('Add row');

    await screen.findByDisplayValue('70');
    expect(screen.getByLabelText('Raw reading')).toHaveDisplayValue('');
  });

  test('refuses a reading that does not rise', async () => {
    await renderCalibration('fuel_level_1', { points: TANK_POINTS, reading: { rawValue: 300 } });

    await pressButton('Read and add row');

    expect(await screen.findByText(/must rise with the litres/)).toBeOnTheScreen();
  });

  test('warns about a change of slope', async () => {
    const points = [...TANK_POINTS, { referenceValue: 40, rawValue: 900 }];

    await renderCalibration('fuel_level_1', { points });

    expect(await screen.findByText(/Sudden change of slope at 40 L/)).toBeOnTheScreen();
  });

  test('deletes a row after confirmation', async () => {
    await renderCalibration('fuel_level_1', { points: TANK_POINTS });
    await pressButton(/Delete the row at 20/);

    await pressButton('Delete');

    expect(await screen.findByText('1 row, at 0 L')).toBeOnTheScreen();
  });
});
