import { screen } from '@testing-library/react-native';

import { buildChecks, createTrackerFixture } from '@/testing/createTrackerFixture';
import { addInputTestHandlers } from '@/testing/fakeInputTests';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function startIgnitionTest(remediationKey = null) {
  const fixture = await createTrackerFixture({ order: { template: { inputTests: ['ignition'] } } });
  const { context, order, tracker } = fixture;
  const ignitionCheck = { name: 'ignition', min: 3, max: 3, pass: !remediationKey, remediationKey };
  tracker.checks.push({ ...buildChecks()[0], ...ignitionCheck });
  const inputTests = addInputTestHandlers(fixture);
  await renderApp(context, { name: 'Diagnostics', params: { workOrderId: order.id } });
  await pressButton('Run');
  await screen.findByText('Turn the key off, then on, then off');
  return inputTests;
}

test('marks a reported state as observed, and prompts for the next', async () => {
  const { updateTest } = await startIgnitionTest();

  updateTest({ observedCount: 1 });

  expect(await screen.findByLabelText('Off, seen')).toBeOnTheScreen();
  expect(screen.getByText('Now turn the key on.')).toBeOnTheScreen();
});

test('finishes the run without another tap', async () => {
  const { updateTest } = await startIgnitionTest();

  updateTest({ observedCount: 3, status: 'passed' });

  expect(await screen.findByLabelText(/Ignition wire passed · Off, on, off/)).toBeOnTheScreen();
});

test('shows the remediation for an ignition that stayed on', async () => {
  const { updateTest } = await startIgnitionTest('input_stuck_active');

  updateTest({ status: 'failed' });

  expect(await screen.findByText(/probably on a constant feed/)).toBeOnTheScreen();
});

test('shows the result when the user stops waiting', async () => {
  await startIgnitionTest('input_test_required');

  await pressButton('Stop waiting');

  expect(await screen.findByLabelText(/Ignition wire failed · Not tested/)).toBeOnTheScreen();
});
