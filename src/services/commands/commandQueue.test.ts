import { COMMAND_TIMEOUT_MS, createTrackerFixture } from '@/testing/createTrackerFixture';
import { buildErrorResponse } from '@/testing/fakeServer';

import { cancelQueuedCommands } from './cancelCommands';
import { COMMAND_RETRY_DELAY_MS } from './commandSender';
import { addNote } from '../orders/notes';
import { createSyncEngine } from '../sync/engine';

const FIRMWARE_CHECK = { kind: 'firmware_check', payload: {} };
const APN_CHANGE = { kind: 'set_param', payload: { parameter: 'apn', value: 'iot.example' } };
const HOUR_MS = 3_600_000;

async function startQueue(overrides) {
  const fixture = await createTrackerFixture(overrides);
  const { context } = fixture;
  context.sync.start();

  async function sendActions(...actions) {
    await fixture.enqueueActions(...actions);
    await context.clock.advanceTime(0);
  }

  async function readCommandsAfter(durationMs) {
    await context.clock.advanceTime(durationMs);
    return (await fixture.readOrder()).commands;
  }

  async function restartEngine() {
    await context.sync.stop();
    createSyncEngine(context, { updateStatus: () => {}, refreshUser: async () => {} }).start();
  }

  return {
    ...fixture,
    phone: context.platform.fake,
    sendActions,
    readCommandsAfter,
    restartEngine,
  };
}

describe('sending', () => {
  test('marks a command sent once the server has it', async () => {
    const { sendActions, readCommandsAfter } = await startQueue();

    await sendActions(FIRMWARE_CHECK);

    expect(await readCommandsAfter(0)).toMatchObject([{ status: 'sent' }]);
  });

  test('keeps the order of the commands', async () => {
    const { server, sendActions } = await startQueue();

    await sendActions(FIRMWARE_CHECK, APN_CHANGE);

    expect(server.listInputs('/commands')).toMatchObject([FIRMWARE_CHECK, APN_CHANGE]);
  });

  test('ignores a duplicate of a pending command', async () => {
    const { sendActions, readCommandsAfter } = await startQueue();
    await sendActions(APN_CHANGE);

    await sendActions(APN_CHANGE);

    expect(await readCommandsAfter(0)).toHaveLength(1);
  });

  test('sends an earlier value again after a different one', async () => {
    const { sendActions, readCommandsAfter } = await startQueue();
    await sendActions(APN_CHANGE, { ...APN_CHANGE, payload: { parameter: 'apn', value: 'other' } });

    await sendActions(APN_CHANGE);

    expect(await readCommandsAfter(0)).toHaveLength(3);
  });

  test('waits until the pending items of the order are pushed', async () => {
    const { context, order, server, sendActions } = await startQueue();
    server.handlers['/sync/push'] = () => buildErrorResponse(503, 'database_unavailable');
    await addNote(context, { workOrderId: order.id, text: 'Behind the glovebox' });

    await sendActions(FIRMWARE_CHECK);

    expect(server.listInputs('/commands')).toEqual([]);
  });

  test('repeats a failed request with the same id after the retry delay', async () => {
    const { server, sendActions, readCommandsAfter } = await startQueue();
    server.handlers['/commands'] = () => buildErrorResponse(503, 'database_unavailable');
    await sendActions(FIRMWARE_CHECK);

    const [{ id }] = await readCommandsAfter(COMMAND_RETRY_DELAY_MS);

    expect(server.listInputs('/commands')).toMatchObject([{ id }, { id }]);
  });

  test('fails a command that the server refuses', async () => {
    const { server, sendActions, readCommandsAfter } = await startQueue();
    server.handlers['/commands'] = () => buildErrorResponse(409, 'device_not_linked');

    await sendActions(APN_CHANGE);

    expect(await readCommandsAfter(0)).toMatchObject([
      { status: 'failed', errorCode: 'device_not_linked', finishedAt: null },
    ]);
  });

  test('refuses a parameter change by a self-installer', async () => {
    const { sendActions } = await startQueue({ user: { role: 'self_installer' } });

    await expect(sendActions(APN_CHANGE)).rejects.toMatchObject({ code: 'technician_only' });
  });

  test('refuses a command for a completed order', async () => {
    const { sendActions } = await startQueue({ order: { progress: 'completed' } });

    await expect(sendActions(FIRMWARE_CHECK)).rejects.toMatchObject({ code: 'order_read_only' });
  });
});

describe('offline', () => {
  test('keeps a command queued beyond the timeout', async () => {
    const { phone, sendActions, readCommandsAfter } = await startQueue();
    phone.setOnline(false);

    await sendActions(FIRMWARE_CHECK);

    expect(await readCommandsAfter(2 * COMMAND_TIMEOUT_MS)).toMatchObject([{ status: 'queued' }]);
  });

  test('sends a queued command on reconnect without the retry delay', async () => {
    const { phone, sendActions, readCommandsAfter } = await startQueue();
    phone.setOnline(false);
    await sendActions(FIRMWARE_CHECK);

    phone.setOnline(true);

    expect(await readCommandsAfter(0)).toMatchObject([{ status: 'sent' }]);
  });

  test('sends a queued command after a restart', async () => {
    const { phone, sendActions, readCommandsAfter, restartEngine } = await startQueue();
    phone.isOnline = false;
    await sendActions(FIRMWARE_CHECK);
    phone.isOnline = true;

    await restartEngine();

    expect(await readCommandsAfter(0)).toMatchObject([{ status: 'sent' }]);
  });
});

describe('cancelling', () => {
  test('deletes a command that has not reached the server', async () => {
    const { context, order, phone, sendActions, readCommandsAfter } = await startQueue();
    phone.setOnline(false);
    await sendActions(FIRMWARE_CHECK);

    await cancelQueuedCommands(context, order.id);

    expect(await readCommandsAfter(0)).toEqual([]);
  });

  test('keeps a command whose response was lost', async () => {
    const { context, order, server, sendActions, readCommandsAfter } = await startQueue();
    server.handlers['/commands'] = () => Promise.reject(new TypeError('Network request failed'));
    await sendActions(FIRMWARE_CHECK);

    await cancelQueuedCommands(context, order.id);

    expect(await readCommandsAfter(0)).toMatchObject([{ status: 'queued' }]);
  });
});

describe('result', () => {
  test('stores each acknowledgement as soon as its long poll returns', async () => {
    const { tracker, sendActions, readCommandsAfter } = await startQueue();
    await sendActions(FIRMWARE_CHECK, APN_CHANGE);

    tracker.acknowledgeCommand();
    tracker.acknowledgeCommand();

    const expected = { status: 'acknowledged' };
    expect(await readCommandsAfter(0)).toMatchObject([expected, expected]);
  });

  test('stores the firmware that the tracker reports', async () => {
    const { context, tracker, sendActions, readOrder } = await startQueue();
    await sendActions(FIRMWARE_CHECK);
    tracker.state.firmware = '03.30.01';

    tracker.acknowledgeCommand();
    await context.clock.advanceTime(0);

    expect((await readOrder()).devices).toMatchObject([{ firmware: '03.30.01' }]);
  });

  test.each([0, HOUR_MS, -HOUR_MS])(
    'fails at exactly 120 s without a response, with a clock offset of %d ms',
    async (clockOffsetMs) => {
      const { tracker, sendActions, readCommandsAfter } = await startQueue();
      tracker.clockOffsetMs = clockOffsetMs;

      await sendActions(FIRMWARE_CHECK);

      expect(await readCommandsAfter(COMMAND_TIMEOUT_MS - 1)).toMatchObject([{ status: 'sent' }]);
      expect(await readCommandsAfter(1)).toMatchObject([
        { status: 'failed', error: 'Device did not respond' },
      ]);
    },
  );

  test('keeps the deadline across a restart', async () => {
    const { server, phone, sendActions, readCommandsAfter, restartEngine } = await startQueue();
    const createCommand = server.handlers['/commands'];
    server.handlers['/commands'] = (request) => {
      phone.setOnline(false);
      return createCommand(request);
    };
    await sendActions(FIRMWARE_CHECK);
    await readCommandsAfter(COMMAND_TIMEOUT_MS / 2);

    await restartEngine();

    expect(await readCommandsAfter(COMMAND_TIMEOUT_MS / 2)).toMatchObject([{ status: 'failed' }]);
  });
});
