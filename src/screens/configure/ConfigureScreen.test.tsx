import { act, screen, waitFor } from '@testing-library/react-native';

import { useSyncStatusStore } from '@/store/syncStatusStore';
import { COMMAND_TIMEOUT_MS, createTrackerFixture } from '@/testing/createTrackerFixture';
import { insertCommand } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function renderConfigure({ isOnline = true, ...overrides } = {}) {
  const fixture = await createTrackerFixture(overrides);
  const { context, order } = fixture;

  function setOnline(value) {
    context.platform.fake.setOnline(value);
    useSyncStatusStore.setState({ isOnline: value });
  }

  setOnline(isOnline);
  context.sync.start();
  await renderApp(context, { name: 'Configure', params: { workOrderId: order.id } });
  await screen.findByText(isOnline ? 'Online' : /Commands wait on this phone/);
  const expireCommands = () => act(() => context.clock.advanceTime(COMMAND_TIMEOUT_MS));
  return { ...fixture, setOnline, expireCommands };
}

async function sendInterval(text) {
  await fillField('Reporting interval', text);
  await pressButton('Send 1 change');
}

function waitForCountdown() {
  return screen.findByText('2:00 left');
}

describe('parameters', () => {
  test('shows the old value beside a change', async () => {
    await renderConfigure();

    await fillField('Reporting interval', '30');

    expect(screen.getByText('Was 300')).toBeOnTheScreen();
  });

  test('keeps a typed value when the values of the tracker arrive', async () => {
    const { setOnline } = await renderConfigure({ isOnline: false });
    await fillField('Reporting interval', '30');

    await act(async () => setOnline(true));

    await screen.findByDisplayValue('m2m.example');
    expect(screen.getByLabelText('Reporting interval')).toHaveDisplayValue('30');
  });

  test('shows the new value of a command whose acknowledgement a pull delivered', async () => {
    const { context, device, tracker } = await renderConfigure();
    await screen.findByDisplayValue('300');
    await act(() => context.clock.advanceTime(0));
    tracker.state.parameters.reportingIntervalSeconds = 30;

    await act(() => insertCommand(context, device, { status: 'acknowledged' }));

    expect(await screen.findByDisplayValue('30')).toBeOnTheScreen();
  });

  test('refuses a value outside the limits', async () => {
    await renderConfigure();

    await sendInterval('2');

    expect(await screen.findByText('Enter a whole number from 5 to 86400.')).toBeOnTheScreen();
  });

  test('sends only the changed parameter, even if another is outside its limits', async () => {
    const { server, tracker, setOnline } = await renderConfigure({ isOnline: false });
    tracker.state.parameters.overspeedThresholdKmh = 0;
    await act(async () => setOnline(true));
    await screen.findByDisplayValue('0');

    await sendInterval('30');

    await waitForCountdown();
    expect(server.listInputs('/commands')).toMatchObject([
      { payload: { parameter: 'reportingIntervalSeconds', value: 30 } },
    ]);
  });

  test.each([
    ['Change APN', 1],
    ['Cancel', 0],
  ])('"%s" in the APN confirmation queues %d commands', async (buttonName, expectedCount) => {
    const { readOrder } = await renderConfigure();
    await fillField('APN', 'iot.example');
    await pressButton('Send 1 change');

    await pressButton(buttonName);

    await waitFor(async () => expect((await readOrder()).commands).toHaveLength(expectedCount));
  });
});

describe('commands', () => {
  test('shows the acknowledgement', async () => {
    const { tracker } = await renderConfigure();
    await sendInterval('30');
    await waitForCountdown();

    tracker.acknowledgeCommand();

    expect(await screen.findByText(/^Acknowledged .+/)).toBeOnTheScreen();
  });

  test('shows the failure after the timeout', async () => {
    const { expireCommands } = await renderConfigure();
    await sendInterval('30');
    await waitForCountdown();

    await expireCommands();

    expect(await screen.findByText('Failed · Device did not respond')).toBeOnTheScreen();
  });

  test("restores the tracker's value in the field after a failure", async () => {
    const { expireCommands } = await renderConfigure();
    await sendInterval('30');
    await waitForCountdown();

    await expireCommands();

    expect(await screen.findByDisplayValue('300')).toBeOnTheScreen();
  });

  test('retries a failed command under a new id', async () => {
    const { server, expireCommands } = await renderConfigure();
    await pressButton('Calibrate accelerometer');
    await waitForCountdown();
    await expireCommands();

    await pressButton('Retry Calibrate accelerometer');

    await waitForCountdown();
    expect(new Set(server.listInputs('/commands').map(({ id }) => id)).size).toBe(2);
  });

  test('cancels a command that is queued offline', async () => {
    const { readOrder } = await renderConfigure({ isOnline: false });
    await sendInterval('30');

    await pressButton('Cancel Reporting interval 30 s');

    await waitFor(async () => expect((await readOrder()).commands).toEqual([]));
  });
});

test('stores an override note for old firmware', async () => {
  const { readOrder } = await renderConfigure({ device: { firmware: '03.18.14' } });
  await pressButton('Add override note');
  await fillField('Override note', 'Agreed with the office');

  await pressButton('Save');

  await screen.findByText('Agreed with the office');
  expect((await readOrder()).notes).toMatchObject([{ kind: 'firmware_override' }]);
});

test('offers a self-installer calibration only', async () => {
  await renderConfigure({ user: { role: 'self_installer', featureSelfInstall: true } });

  expect(screen.getByRole('button', { name: 'Calibrate accelerometer' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Reporting interval|APN|Check firmware|Send|Apply/)).toBeNull();
});

test('leads to Diagnostics when nothing is left to send', async () => {
  await renderConfigure();
  await pressButton('Apply kit settings');

  await pressButton('Diagnostics');

  expect(await screen.findByText('Not run yet')).toBeOnTheScreen();
});

test('applies the template settings in one tap', async () => {
  const { tracker } = await renderConfigure();
  await pressButton('Apply kit settings');
  await waitForCountdown();

  tracker.acknowledgeCommand();

  expect(await screen.findByText('Kit settings applied')).toBeOnTheScreen();
});

test('offers the template settings again after a failure', async () => {
  const { expireCommands } = await renderConfigure();
  await pressButton('Apply kit settings');
  await waitForCountdown();

  await expireCommands();

  expect(await screen.findByRole('button', { name: 'Apply kit settings' })).toBeOnTheScreen();
});

test('opens the calibration of a sensor of the template', async () => {
  const sensorRanges = [{ sensor: 'fuel_level_1', min: 1, max: 4095 }];
  await renderConfigure({ order: { template: { sensorRanges } } });

  await pressButton('Calibrate Fuel sensor 1');

  expect(await screen.findByLabelText('Litres in the tank')).toBeOnTheScreen();
});
