import { readServerState } from './admin';
import {
  assertFieldsHoldLatestWrite,
  assertOutboxIsEmpty,
  assertPhoneMatchesServer,
  assertRecordsArrivedOnce,
} from './invariants';
import { Simulation } from './Simulation';
import { startStack } from './stack';

function parsePositiveInteger(variableName: string, text: string) {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`${variableName} "${text}" is not a positive integer`);
  return Number(text);
}

const defaultRunCount = process.env.SYNC_SEED ? '1' : '20';
const firstSeed = parsePositiveInteger('SYNC_SEED', process.env.SYNC_SEED ?? '1');
const runCount = parsePositiveInteger(
  'SYNC_RUN_COUNT',
  process.env.SYNC_RUN_COUNT ?? defaultRunCount,
);
const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);

let stopStack;

beforeAll(async () => {
  stopStack = await startStack();
});

afterAll(() => stopStack?.());

afterEach(() => jest.restoreAllMocks());

test.each(seeds)('every write reaches the server exactly once with seed %i', async (seed) => {
  const simulation = new Simulation(seed);
  const { phones, writes } = simulation;
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  try {
    await simulation.runActions();
    await simulation.drainOutboxes();

    const server = await readServerState();
    expect(consoleError).not.toHaveBeenCalled();
    expect(phones.map(({ session }) => session.status)).toEqual(['signed_in', 'signed_in']);
    for (const phone of phones) await assertOutboxIsEmpty(phone);
    assertRecordsArrivedOnce(server, writes);
    await assertFieldsHoldLatestWrite(server, writes, phones);
    for (const phone of phones) await assertPhoneMatchesServer(server, phone);
  } catch (error) {
    const lines = [...simulation.eventLog, `Repeat with: SYNC_SEED=${seed} npm run test:sync`];
    throw new Error(`${lines.join('\n')}\n\n${error.stack}`);
  } finally {
    phones.forEach((phone) => phone.closeDatabases());
  }
});
