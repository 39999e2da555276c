import { DIAGNOSTICS_VALIDITY_MS } from '@/domain/diagnosticsState';
import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { insertCommand, insertDiagnosticRun } from '@/testing/insertRecords';

import { getLinkIdsToRerun } from './outdatedRuns';

const LATER_CALIBRATION = { kind: 'calibrate', finishedAt: '2026-03-02T09:00:01.000Z' };
const EXPIRED = { ageMs: DIAGNOSTICS_VALIDITY_MS };

async function isRerunRequired({ order, run, command, ageMs = 2_000 }) {
  const { context, device, readOrder } = await createTrackerFixture({ order });
  await insertDiagnosticRun(context, device, run);
  if (command) await insertCommand(context, device, command);
  await context.clock.advanceTime(ageMs);
  return getLinkIdsToRerun(await readOrder(), context.clock.now()).includes(device.deviceLinkId);
}

test.each([
  ['an expired run', EXPIRED],
  ['a stale run', { command: LATER_CALIBRATION }],
])('reruns %s', async (_name, scenario) => {
  expect(await isRerunRequired(scenario)).toBe(true);
});

test.each([
  ['a valid run', {}],
  ['a failed run', { ...EXPIRED, run: { passed: false } }],
  ['while a command is pending', { ...EXPIRED, command: { status: 'sent' } }],
  ['on a completed order', { ...EXPIRED, order: { progress: 'completed' } }],
])('does not rerun %s', async (_name, scenario) => {
  expect(await isRerunRequired(scenario)).toBe(false);
});
