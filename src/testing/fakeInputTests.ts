const EXPECTED_STATES = {
  ignition: ['off', 'on', 'off'],
  door: ['closed', 'open', 'closed'],
  driver_key: ['absent', 'present'],
};
const INPUT_TEST_TIMEOUT_MS = 90_000;

/** Adds the input test endpoints to a tracker fixture. `startStatuses` is keyed by input. */
export function addInputTestHandlers({ server, context }, startStatuses = {}) {
  const { handlers } = server;
  let currentTest = null;
  let resolvePoll = null;

  function buildResponse(test) {
    return { test, serverTime: context.clock.now().toISOString() };
  }

  async function pollTest(test, { observedCount }) {
    if (test.status === 'running' && test.observedCount === Number(observedCount)) {
      await new Promise((resolve) => (resolvePoll = resolve));
    }
    return buildResponse(test);
  }

  handlers['/input-tests'] = (request) => {
    const test = {
      ...request,
      status: startStatuses[request.input] ?? 'running',
      expectedStates: EXPECTED_STATES[request.input],
      observedCount: 0,
      deadlineAt: new Date(context.clock.now().getTime() + INPUT_TEST_TIMEOUT_MS).toISOString(),
    };
    currentTest = test;
    handlers[`/input-tests/${test.id}`] = (query) => pollTest(test, query);
    return buildResponse(test);
  };

  return {
    updateTest(changes) {
      Object.assign(currentTest, changes);
      resolvePoll?.();
    },
  };
}
