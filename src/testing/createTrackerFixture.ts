import { enqueueCommands } from '@/services/commands/enqueueCommands';
import { readWorkOrder } from '@/services/orders/orderDetail';

import { buildDiagnosticRun } from './builders';
import { createTestContext } from './createTestContext';
import { createFakeServer } from './fakeServer';
import { insertLinkedDevice, insertOrder } from './insertRecords';

export const COMMAND_TIMEOUT_MS = 120_000;

const PASSING_CHECKS = {
  last_report: { numericValue: 4, unit: 's', min: 0, max: 300 },
  gps_fix: { numericValue: 9, min: 4, hdop: { value: 0.9, max: 2.5 } },
  gsm_signal: { numericValue: 19, min: 10, max: 31, signalBars: { level: 3, maxLevel: 5 } },
  supply_voltage: { numericValue: 12.6, unit: 'V', min: 11.5, max: 15.2 },
};

/** `failures` maps the name of each failing check to its fields. */
export function buildChecks(failures = {}) {
  const defaults = {
    unit: null,
    max: null,
    hdop: null,
    signalBars: null,
    volumeLitres: null,
    remediationKey: null,
  };
  return Object.entries(PASSING_CHECKS).map(([name, fields]) => ({
    ...defaults,
    ...fields,
    ...failures[name],
    name,
    pass: !(name in failures),
  }));
}

/** Adds the command and diagnostics endpoints for one tracker to a fake server. */
function addTrackerHandlers({ handlers }, clock, device) {
  const commandsById = new Map();
  const pollResolversById = new Map();
  const tracker = {
    clockOffsetMs: 0,
    checks: buildChecks(),
    state: {
      connection: 'online',
      lastSeenAt: clock.now().toISOString(),
      firmware: device.firmware,
      parameters: { reportingIntervalSeconds: 300, overspeedThresholdKmh: 90, apn: 'm2m.example' },
    },
    acknowledgeCommand,
  };

  function getServerTime(delayMs = 0) {
    return new Date(clock.now().getTime() + tracker.clockOffsetMs + delayMs).toISOString();
  }

  function buildCommandResponse(id) {
    const command = commandsById.get(id);
    return { command, deviceState: tracker.state, serverTime: getServerTime() };
  }

  /** Finishes the oldest sent command. */
  function acknowledgeCommand() {
    const command = [...commandsById.values()].find(({ status }) => status === 'sent');
    const { parameter, value } = command.payload;
    if (parameter) tracker.state.parameters[parameter] = value;
    Object.assign(command, { status: 'acknowledged', finishedAt: getServerTime() });
    pollResolversById.get(command.id)?.();
  }

  async function pollCommand(id) {
    if (commandsById.get(id).status === 'sent') {
      await new Promise((resolve) => pollResolversById.set(id, resolve));
    }
    return buildCommandResponse(id);
  }

  handlers[`/devices/${device.id}/state`] = () => tracker.state;
  handlers['/commands'] = (request) => {
    const { id } = request;
    const times = { createdAt: getServerTime(), deadlineAt: getServerTime(COMMAND_TIMEOUT_MS) };
    const progress = { status: 'sent', error: null, errorCode: null, finishedAt: null };
    commandsById.set(id, { ...request, ...times, ...progress });
    handlers[`/commands/${id}`] = () => pollCommand(id);
    return buildCommandResponse(id);
  };
  handlers['/diagnostics'] = (request) => {
    const { checks, state } = tracker;
    const run = buildDiagnosticRun({
      ...request,
      deviceLinkId: device.deviceLinkId,
      ranAt: getServerTime(),
      firmware: state.firmware,
      checks,
      passed: checks.every((check) => check.pass),
    });
    return { run, serverTime: getServerTime() };
  };
  return tracker;
}

/** A phone that holds an order in progress with one linked, healthy tracker. */
export async function createTrackerFixture(overrides = {}) {
  const server = createFakeServer();
  const context = await createTestContext({ fetch: server.fetch, user: overrides.user });
  const order = await insertOrder(context, { progress: 'in_progress', ...overrides.order });
  const device = await insertLinkedDevice(context, order, overrides.device);
  const link = { workOrderId: order.id, deviceLinkId: device.deviceLinkId };
  return {
    server,
    context,
    order,
    device,
    link,
    tracker: addTrackerHandlers(server, context.clock, device),
    readOrder: () => readWorkOrder(context, order.id),
    enqueueActions: (...actions) => enqueueCommands(context, { ...link, actions }),
  };
}
