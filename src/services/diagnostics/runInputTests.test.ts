import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { addInputTestHandlers } from '@/testing/fakeInputTests';

import { runInputTests } from './runInputTests';

/** `handleRunningTest` acts as the user, each time that a test waits for them. */
async function runTwoTests({ startStatuses, handleRunningTest }) {
  const fixture = await createTrackerFixture();
  const { updateTest } = addInputTestHandlers(fixture, startStatuses);
  const controller = new AbortController();
  const progress = [];
  await runInputTests(fixture.context, {
    ...fixture.link,
    inputs: ['ignition', 'driver_key'],
    signal: controller.signal,
    onProgress: (inputTest) => {
      progress.push(`${inputTest.input} ${inputTest.observedCount}`);
      if (inputTest.status === 'running') handleRunningTest({ inputTest, updateTest, controller });
    },
  });
  const startedInputs = fixture.server.listInputs('/input-tests').map(({ input }) => input);
  return { progress, startedInputs };
}

function reportNextState({ inputTest, updateTest }) {
  const observedCount = inputTest.observedCount + 1;
  const status = observedCount === inputTest.expectedStates.length ? 'passed' : 'running';
  updateTest({ observedCount, status });
}

test('reports each state of the tests that have not passed before', async () => {
  const startStatuses = { ignition: 'passed' };

  const { progress } = await runTwoTests({ startStatuses, handleRunningTest: reportNextState });

  expect(progress).toEqual(['driver_key 0', 'driver_key 1', 'driver_key 2']);
});

test('starts the next test after one has timed out', async () => {
  const { startedInputs } = await runTwoTests({
    handleRunningTest: ({ updateTest }) => updateTest({ status: 'failed' }),
  });

  expect(startedInputs).toEqual(['ignition', 'driver_key']);
});

test('skips every test when the tracker is unreachable', async () => {
  const result = await runTwoTests({ startStatuses: { ignition: 'failed' } });

  expect(result).toEqual({ progress: [], startedInputs: ['ignition'] });
});

test('resolves during a poll when the signal aborts', async () => {
  const { startedInputs } = await runTwoTests({
    handleRunningTest: ({ controller }) => controller.abort(),
  });

  expect(startedInputs).toEqual(['ignition']);
});
