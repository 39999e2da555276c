import { act, screen } from '@testing-library/react-native';

import { DIAGNOSTICS_VALIDITY_MS } from '@/domain/diagnosticsState';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { createTestContext } from '@/testing/createTestContext';
import { buildChecks, createTrackerFixture } from '@/testing/createTrackerFixture';
import {
  insertCommand,
  insertDiagnosticRun,
  insertLinkedDevice,
  insertOrder,
} from '@/testing/insertRecords';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const WEAK_GPS_CHECKS = buildChecks({ gps_fix: { numericValue: 3, remediationKey: 'gps_weak' } });

function renderDiagnostics({ context, order }, { isOnline = true } = {}) {
  useSyncStatusStore.setState({ isOnline });
  return renderApp(context, { name: 'Diagnostics', params: { workOrderId: order.id } });
}

async function createFixtureWithRun(run = {}, overrides = {}) {
  const fixture = await createTrackerFixture(overrides);
  await insertDiagnosticRun(fixture.context, fixture.device, { checks: buildChecks(), ...run });
  return fixture;
}

test('shows how long a passed run stays valid', async () => {
  await renderDiagnostics(await createTrackerFixture());

  await pressButton('Run');

  expect(await screen.findByText(/Valid for 30 more minutes/)).toBeOnTheScreen();
});

test('shows a failed check with its value and remediation', async () => {
  await renderDiagnostics(await createFixtureWithRun({ checks: WEAK_GPS_CHECKS, passed: false }));

  expect(await screen.findByLabelText(/GPS fix failed · 3 satellites/)).toBeOnTheScreen();
  expect(screen.getByText(/Move the vehicle outdoors/)).toBeOnTheScreen();
});

test.each([
  ['success', buildChecks(), 'Continue'],
  ['error', WEAK_GPS_CHECKS, 'Retry'],
])('plays the %s haptic after a run', async (expectedHaptic, checks, nextButtonName) => {
  const fixture = await createTrackerFixture();
  fixture.tracker.checks = checks;
  await renderDiagnostics(fixture);

  await pressButton('Run');

  await screen.findByRole('button', { name: nextButtonName });
  expect(fixture.context.platform.fake.haptics).toEqual([expectedHaptic]);
});

test.each([
  ['never_connected', 'Never connected'],
  ['sleep_mode', 'Probably asleep'],
  ['connection_lost', /^Silent since/],
])('explains a missing report once for the cause %s', async (remediationKey, expectedTitle) => {
  const checks = buildChecks({
    last_report: { numericValue: null, remediationKey },
    gps_fix: { numericValue: null, remediationKey: 'report_required' },
  });

  await renderDiagnostics(await createFixtureWithRun({ checks, passed: false }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getAllByText('Try this')).toHaveLength(1);
});

test.each([
  [{ name: 'temperature_1', numericValue: -18.5, unit: '°C' }, /probe 1 passed · -18.5 °C/],
  [{ name: 'fuel_level_1', numericValue: 812, volumeLitres: 64 }, /passed · 64.L · Raw 812/],
  [{ name: 'fuel_level_1', numericValue: 812 }, /passed · 812 · Not calibrated/],
])('shows the sensor check %j', async (fields, expectedLabel) => {
  const checks = [{ ...buildChecks()[0], ...fields }];

  await renderDiagnostics(await createFixtureWithRun({ checks }));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  [{ kind: 'distance', distanceMeters: 2340 }, 'The tracker is 2.3 km from this phone.'],
  [{ kind: 'vin_mismatch', reportedVin: 'WF0XXXTTGXKA12345' }, /another VIN: WF0XXXTTGXKA12345/],
])('shows the warning %j', async (warning, expectedText) => {
  await renderDiagnostics(await createFixtureWithRun({ warnings: [warning] }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['granted', { latitude: 45.764, longitude: 4.8357, accuracyMeters: 8 }],
  ['undetermined', null],
])('with the location permission %s, sends the location %j', async (status, phoneLocation) => {
  const fixture = await createTrackerFixture();
  fixture.context.platform.fake.locationPermission = status;
  await renderDiagnostics(fixture);

  await pressButton('Run');

  await screen.findByText('All checks passed');
  expect(fixture.server.listInputs('/diagnostics')).toMatchObject([{ phoneLocation }]);
});

test("does not wait for the phone's location", async () => {
  const fixture = await createTrackerFixture();
  fixture.context.platform.getPosition = () => new Promise(() => {});
  await renderDiagnostics(fixture);

  await pressButton('Run');

  expect(await screen.findByText('All checks passed')).toBeOnTheScreen();
});

test('expires a passed run while the screen is open', async () => {
  const fixture = await createFixtureWithRun();
  await renderDiagnostics(fixture);
  await screen.findByText('All checks passed');

  await act(() => fixture.context.clock.advanceTime(DIAGNOSTICS_VALIDITY_MS));

  expect(screen.getByText('Result expired')).toBeOnTheScreen();
});

test('marks a run stale after a calibration', async () => {
  const fixture = await createFixtureWithRun();
  const calibration = { kind: 'calibrate', finishedAt: '2026-03-02T09:01:00.000Z' };
  await insertCommand(fixture.context, fixture.device, calibration);

  await renderDiagnostics(fixture);

  expect(await screen.findByText('Needs a new run')).toBeOnTheScreen();
});

test('says that diagnostics need the network while offline', async () => {
  await renderDiagnostics(await createTrackerFixture(), { isOnline: false });

  const expectedText = 'Diagnostics need network – will be required before completion';
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('leads from a passed tracker to one that has not run', async () => {
  const fixture = await createFixtureWithRun();
  await insertLinkedDevice(fixture.context, fixture.order, { imei: '490154203237518' });
  await renderDiagnostics(fixture);

  await pressButton('Next tracker');

  expect(await screen.findByText('Teltonika FMB130 · …\u{2060}7518')).toBeOnTheScreen();
});

test('leads to the unfinished guide after a pass', async () => {
  await renderDiagnostics(await createFixtureWithRun());

  await pressButton('Continue');

  expect(await screen.findByText('Fuse the wires close to where you tap them.')).toBeOnTheScreen();
});

test('offers no run on a completed order', async () => {
  await renderDiagnostics(await createFixtureWithRun({}, { order: { progress: 'completed' } }));

  await screen.findByText('All checks passed');
  expect(screen.queryByRole('button', { name: /Run/ })).toBeNull();
});

test('offers Add device when none is linked', async () => {
  const context = await createTestContext();

  await renderDiagnostics({ context, order: await insertOrder(context) });

  expect(await screen.findByRole('button', { name: 'Add device' })).toBeOnTheScreen();
});
