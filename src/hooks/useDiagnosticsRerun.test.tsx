import { act, screen, waitFor } from '@testing-library/react-native';

import { useSyncStatusStore } from '@/store/syncStatusStore';
import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { insertDiagnosticRun } from '@/testing/insertRecords';
import { renderApp } from '@/testing/renderApp';

async function renderCompleteWithExpiredRun({ isOnline }) {
  const { context, device, order, readOrder } = await createTrackerFixture();
  await insertDiagnosticRun(context, device, { ranAt: '2026-03-02T08:00:00.000Z' });
  useSyncStatusStore.setState({ isOnline });
  await renderApp(context, { name: 'Complete', params: { workOrderId: order.id } });
  await screen.findByLabelText('Contact name');
  return { getRunCount: async () => (await readOrder()).diagnosticRuns.length };
}

test('reruns an expired run while online', async () => {
  const { getRunCount } = await renderCompleteWithExpiredRun({ isOnline: true });

  await waitFor(async () => expect(await getRunCount()).toBe(2));
});

test('postpones the rerun until reconnect', async () => {
  const { getRunCount } = await renderCompleteWithExpiredRun({ isOnline: false });
  expect(await getRunCount()).toBe(1);

  act(() => useSyncStatusStore.setState({ isOnline: true }));

  await waitFor(async () => expect(await getRunCount()).toBe(2));
});
