import { ApiError } from '@/api/errors';
import { listOrderSummaries } from '@/database/queries/orderSummaries';
import { getSyncSummary } from '@/database/queries/syncState';
import { isOrderReadOnly } from '@/domain/orderStatus';
import { readWorkOrder } from '@/services/orders/orderDetail';
import { RecordError } from '@/services/recordError';
import { createFakeClock } from '@/testing/fakeClock';

import { readServerState, resetServer } from './admin';
import { ENVIRONMENT_ACTIONS, setFaultProbability, setPhoneClock } from './environmentActions';
import { assertOrderIsSynced } from './invariants';
import { Phone } from './Phone';
import { Random } from './Random';
import { createNewOrder, USER_ACTIONS } from './userActions';
import { WriteLog } from './WriteLog';

const ACTION_COUNT = 20;
const ACTION_DELAYS_MS = [0, 100, 500, 500, 2_000, 5_000, 30_000];
const MINUTE_MS = 60_000;
/** An attachment, its file and the completion can each be in a 30-minute backoff. */
const DRAIN_TIMEOUT_MINUTES = 100;

const FINISHED_ORDER_QUERY =
  "select 1 from work_orders where progress = 'completed' or synced_at is not null";

async function listOrders({ reader }: Phone) {
  const orders = await listOrderSummaries(reader, { filter: 'all', searchText: '', limit: 100 });
  // Ids and times from the server differ between runs of one seed.
  return orders.sort((first, second) => first.siteAddress.localeCompare(second.siteAddress));
}

/** Two phones and an admin on one simulated clock. */
export class Simulation {
  readonly clock = createFakeClock(new Date().toISOString());
  readonly startMs = this.clock.now().getTime();
  readonly writes = new WriteLog();
  readonly eventLog: string[] = [];
  readonly phones: Phone[] = [];
  readonly random: Random;
  fixtures: Awaited<ReturnType<typeof resetServer>>;
  private readonly verifiedOrderKeys = new Set<string>();

  constructor(seed: number) {
    this.random = new Random(seed);
  }

  logEvent(text: string) {
    const elapsedSeconds = (this.clock.now().getTime() - this.startMs) / 1000;
    this.eventLog.push(`${elapsedSeconds.toFixed(2).padStart(8)} ${text}`);
  }

  async runActions() {
    await this.startPhones();
    for (let index = 0; index < ACTION_COUNT; index++) {
      const phone = this.random.drawItem(this.phones);
      const tag = `T${index}`;
      if (this.random.drawBoolean(0.35)) await this.runEnvironmentAction(phone, tag);
      else await this.runUserAction(phone, tag);
      await this.clock.advanceTime(this.random.drawItem(ACTION_DELAYS_MS));
    }
  }

  /** The only user action from here on is the sign-in that a revoked session requires. */
  async drainOutboxes() {
    this.logEvent('faults stop');
    for (const phone of this.phones) {
      phone.network.faultProbability = 0;
      phone.remainingOperationCount = Infinity;
      phone.platform.fake.isOnline = true;
      if (phone.isSignInRequired) await this.signIn(phone);
    }
    for (let minute = 0; minute < DRAIN_TIMEOUT_MINUTES; minute++) {
      const summaries = await Promise.all(this.phones.map(({ reader }) => getSyncSummary(reader)));
      if (summaries.every(({ pendingItemCount }) => pendingItemCount === 0)) break;
      await this.clock.advanceTime(MINUTE_MS);
    }
    // Late requests arrive, and then each phone pulls.
    await this.clock.advanceTime(2 * MINUTE_MS);
  }

  /** Runs before each request is delivered, so a later request cannot hide a false status. */
  async assertNoFalseSynced() {
    for (const phone of this.phones) {
      // The app's list query is too slow to build before every request.
      if (!(await phone.reader.get(FINISHED_ORDER_QUERY))) continue;
      for (const { id, status } of await listOrders(phone)) {
        const key = `${phone.name} ${id}`;
        if (status !== 'synced' || this.verifiedOrderKeys.has(key)) continue;
        assertOrderIsSynced(await readServerState(), this.writes, phone, id);
        this.verifiedOrderKeys.add(key);
      }
    }
  }

  private async startPhones() {
    this.fixtures = await resetServer();
    const { logins } = this.fixtures;
    // On one account, both phones edit the same orders.
    const secondLogin = this.random.drawItem(logins);
    this.phones.push(new Phone(this, 'A', logins[0]), new Phone(this, 'B', secondLogin));
    for (const phone of this.phones) await phone.launchApp();
    for (const phone of this.phones) {
      setPhoneClock({ ...this, phone });
      await this.signIn(phone);
      setFaultProbability({ ...this, phone });
    }
    await this.clock.advanceTime(5_000);
  }

  private async runEnvironmentAction(phone: Phone, tag: string) {
    const action = this.random.drawWeightedItem(ENVIRONMENT_ACTIONS);
    this.logEvent(`${tag} ${action.name} (${phone.name})`);
    await action({ ...this, phone, tag });
  }

  private async runUserAction(phone: Phone, tag: string) {
    const { random } = this;
    const { context } = phone.session;
    if (phone.isSignInRequired && (!context || random.drawBoolean(0.5))) return this.signIn(phone);
    if (random.drawBoolean(0.02)) {
      phone.isSignInRequired = true;
      return this.runUseCase(phone, 'signOut', () => phone.sessionManager.signOut());
    }

    const orders = (await listOrders(phone)).filter((order) => !isOrderReadOnly(order));
    const order = random.drawItem(orders);
    const action = order ? random.drawWeightedItem(USER_ACTIONS) : createNewOrder;
    await this.runUseCase(phone, `${tag} ${action.name} on ${order?.siteAddress}`, async () => {
      const detail = order && (await readWorkOrder(context, order.id));
      // `scheduleCrash` mostly hits the engine, which runs far more statements than a use case.
      if (random.drawBoolean(0.15)) phone.remainingOperationCount = random.drawInteger(10);
      await action({
        ...this,
        context,
        phoneName: phone.name,
        tag,
        workOrderId: order?.id,
        detail,
      });
    });
  }

  private signIn(phone: Phone) {
    const { email, password } = phone.login;
    return this.runUseCase(phone, `signIn as ${email}`, async () => {
      await phone.sessionManager.signIn({ email, password });
      phone.isSignInRequired = false;
    });
  }

  /** Advances time until `operation` settles or the app crashes. A refusal is a normal outcome. */
  private async runUseCase(phone: Phone, label: string, operation: () => Promise<void>) {
    this.logEvent(`${phone.name} ${label}`);
    const { launchCount } = phone;
    let outcome: PromiseSettledResult<void> | undefined;
    void Promise.allSettled([operation()]).then(([result]) => (outcome = result));
    await this.clock.advanceTime(0);
    while (!outcome && phone.launchCount === launchCount) await this.clock.advanceTime(200);

    if (outcome?.status !== 'rejected') return;
    const error = outcome.reason;
    if (!(error instanceof ApiError || error instanceof RecordError)) throw error;
    this.logEvent(`${phone.name} ${label} is refused: ${error.code}`);
  }
}
