import { callAdminApi, readServerState } from './admin';
import type { Phone } from './Phone';
import type { Simulation } from './Simulation';

const HOUR_MS = 3_600_000;

export interface EnvironmentActionInput extends Pick<
  Simulation,
  'random' | 'writes' | 'fixtures' | 'phones' | 'clock'
> {
  phone: Phone;
  tag: string;
}

async function drawUnfinishedOrder({ random }: EnvironmentActionInput) {
  const { workOrders } = await readServerState();
  return random.drawItem(workOrders.filter(({ completedAt }) => completedAt === null));
}

async function editInstructions(input: EnvironmentActionInput) {
  const order = await drawUnfinishedOrder(input);
  if (!order) return;
  await input.writes.recordFieldWrite(
    { workOrderId: order.id, fieldName: 'instructions', value: input.tag, writerName: 'admin' },
    callAdminApi(`update-order/${order.id}`, { instructions: input.tag }),
  );
}

async function changeVehicle(input: EnvironmentActionInput) {
  const order = await drawUnfinishedOrder(input);
  if (!order) return;
  const { id, plate } = input.fixtures.spareVehicle;
  await input.writes.recordFieldWrite(
    { workOrderId: order.id, fieldName: 'plate', value: plate, writerName: 'admin' },
    callAdminApi(`update-order/${order.id}`, { vehicle_id: id }),
  );
}

async function reassignOrder(input: EnvironmentActionInput) {
  const order = await drawUnfinishedOrder(input);
  if (!order) return;
  const { userId } = input.fixtures.logins.find((login) => login.userId !== order.assigneeId);
  await input.writes.recordFieldWrite(
    { workOrderId: order.id, fieldName: 'assigneeId', value: userId, writerName: 'admin' },
    callAdminApi(`update-order/${order.id}`, { assignee_id: userId }),
  );
}

async function cancelOrder(input: EnvironmentActionInput) {
  const order = await drawUnfinishedOrder(input);
  if (order) await callAdminApi(`cancel-order/${order.id}`);
}

function expireAccessTokens() {
  return callAdminApi('expire-access-tokens');
}

async function revokeSessions({ phones }: EnvironmentActionInput) {
  await callAdminApi('revoke-sessions');
  for (const phone of phones) phone.isSignInRequired = true;
}

function scheduleCrash({ phone, random }: EnvironmentActionInput) {
  phone.remainingOperationCount = random.drawInteger(60);
}

export function setFaultProbability({ phone, random }: EnvironmentActionInput) {
  phone.network.faultProbability = random.drawItem([0.1, 0.2, 0.2, 0.4, 0.4, 0.9]);
}

export function setPhoneClock({ phone, random }: EnvironmentActionInput) {
  phone.clockOffsetMs = random.drawItem([-26, -3, 0, 5]) * HOUR_MS;
}

function disconnectPhone({ phone, random, clock }: EnvironmentActionInput) {
  const { fake } = phone.platform;
  fake.setOnline(false);
  // Some systems never report that the network is back.
  const reconnect = random.drawItem([() => fake.setOnline(true), () => (fake.isOnline = true)]);
  clock.startTimer(reconnect, random.drawItem([10_000, 60_000, 180_000]));
}

function moveAppToForeground({ phone }: EnvironmentActionInput) {
  phone.platform.fake.setForeground(true);
}

export const ENVIRONMENT_ACTIONS = [
  [3, editInstructions],
  [1, changeVehicle],
  [4, reassignOrder],
  [1, cancelOrder],
  [2, expireAccessTokens],
  [1, revokeSessions],
  [4, scheduleCrash],
  [2, setFaultProbability],
  [1, setPhoneClock],
  [2, disconnectPhone],
  [2, moveAppToForeground],
];
