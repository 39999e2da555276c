import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { buildRequirement, buildStep } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCompletedOrder,
  insertFile,
  insertSyncedOrder,
  serveMedia,
} from '@/testing/insertReports';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

let context;
let phone;

beforeEach(async () => {
  context = await createTestContext({ fetch: serveMedia });
  phone = context.platform.fake;
});

function renderReports() {
  return renderApp(context, { name: 'Tabs', params: { screen: 'Reports' } });
}

test('shows the empty state without a completed order', async () => {
  await renderReports();

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('lists the reports of one day under one heading', async () => {
  const completedAt = new Date().toISOString();
  await insertSyncedOrder(context, { completedAt });
  await insertSyncedOrder(context, { completedAt });

  await renderReports();

  expect(await screen.findAllByRole('button', { name: 'Open report' })).toHaveLength(2);
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('says when no report matches the search text', async () => {
  await insertSyncedOrder(context);
  await renderReports();

  await userEvent.paste(await screen.findByRole('searchbox'), 'ZZ-999');

  expect(await screen.findByText('No report matches')).toBeOnTheScreen();
});

test('shows upload progress instead of actions until the order has synced', async () => {
  const order = await insertCompletedOrder(context);
  await insertFile(context, order);
  await insertFile(context, order, { uploadState: 'pending' });

  await renderReports();

  expect(await screen.findByText(/Uploading file 2 of 2/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open report' })).toBeNull();
});

test('marks an opened report as available offline', async () => {
  await insertSyncedOrder(context);
  await renderReports();

  await pressButton('Open report');

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  expect(phone.openedPaths).toHaveLength(1);
});

test('explains why a report cannot be downloaded offline', async () => {
  await insertSyncedOrder(context);
  phone.setOnline(false);
  await renderReports();

  await pressButton('Open report');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
});

test('leaves internal photos out when all photos are selected', async () => {
  const requirements = [buildRequirement({ id: 'location', type: 'photo', internal: true })];
  const order = await insertSyncedOrder(context, {
    template: { steps: [buildStep({ id: 'mount', requirements })] },
  });
  await insertFile(context, order, { stepId: 'mount', requirementId: 'location' });
  await insertFile(context, order);
  await renderReports();

  await pressButton('Share report');
  await pressButton('Photos · Select all');
  await pressButton('Share 2 files');

  await waitFor(() => expect(phone.sharedPaths).toHaveLength(1));
  const entries = unzipSync(phone.storedFiles.get(phone.sharedPaths[0]));
  expect(Object.keys(entries)).toEqual(['FirstFix_WO-1042_AB-123-CD.pdf', '01_photo.jpeg']);
});
