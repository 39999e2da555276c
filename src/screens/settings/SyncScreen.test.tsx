import { screen, waitFor } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';

import { attachments } from '@/database/schema/evidence';
import { outboxItems } from '@/database/schema/sync';
import { workOrders } from '@/database/schema/workOrders';
import { addPhoto } from '@/services/attachments/photos';
import { addNote } from '@/services/orders/notes';
import { INITIAL_SYNC_STATUS } from '@/services/sync/status';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { buildRequirement, buildStep } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, listOutboxItems } from '@/testing/insertRecords';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const REQUIRED_PHOTO = { stepId: 'power', requirementId: 'fuses' };
const EXTRA_PHOTO = { stepId: null, requirementId: null };

let context;
let workOrderId;

beforeEach(async () => {
  useSyncStatusStore.setState(INITIAL_SYNC_STATUS);
  context = await createTestContext();
  const steps = [
    buildStep({ id: 'power', requirements: [buildRequirement({ id: 'fuses', type: 'photo' })] }),
  ];
  workOrderId = (await insertOrder(context, { template: { steps } })).id;
});

function takePhoto(target) {
  return addPhoto(context, {
    ...target,
    workOrderId,
    replacedAttachmentId: null,
    source: 'camera',
  });
}

async function addFailedNote(failure) {
  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.database.runTransaction((transaction) =>
    transaction.update(outboxItems).set(failure),
  );
}

test('opens from the badge, which counts orders instead of items', async () => {
  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await takePhoto(EXTRA_PHOTO);
  await renderApp(context);

  await pressButton('Sync status: 1 pending');

  expect(await screen.findByText(/1 note/)).toBeOnTheScreen();
  expect(screen.getByText(/1 photo to upload/)).toBeOnTheScreen();
});

test('says that nothing is waiting when the outbox is empty', async () => {
  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('shows the progress of a running upload', async () => {
  const attachmentId = await takePhoto(EXTRA_PHOTO);
  useSyncStatusStore.setState({ uploadProgress: { [attachmentId]: 0.4 } });

  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByRole('progressbar', { name: /Uploading/ })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('shows no error for an attempt made offline', async () => {
  await addFailedNote({ attempts: 0, lastError: 'unreachable' });
  useSyncStatusStore.setState({ isOnline: false });

  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByText('Sends when you are back online')).toBeOnTheScreen();
  expect(screen.queryByText(/server cannot be reached/)).toBeNull();
});

test('shows the reason and the next attempt after a failure', async () => {
  await addFailedNote({
    attempts: 2,
    lastError: 'database_unavailable',
    nextAttemptAt: '2026-03-02T09:02:00.000Z',
  });

  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByText(/Next attempt at .* 2 failed attempts/)).toBeOnTheScreen();
  expect(screen.getByText(/server is busy/)).toBeOnTheScreen();
});

test('shows the reason for a failed pull', async () => {
  useSyncStatusStore.setState({ pullErrorCode: 'database_unavailable' });

  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByText(/did not arrive/)).toBeOnTheScreen();
  expect(screen.getByText(/server is busy/)).toBeOnTheScreen();
});

test('offers Retry in the banner after five attempts at an unreachable server', async () => {
  await addFailedNote({ attempts: 5, lastError: 'unreachable' });
  useSyncStatusStore.setState({ isOnline: false });

  await renderApp(context, { name: 'Sync' });

  expect(await screen.findByText('1 order could not sync.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

test('queues a rejected item again on Retry', async () => {
  await addFailedNote({ state: 'rejected', lastError: 'forbidden' });
  await renderApp(context, { name: 'Sync' });

  await pressButton('Retry · AB-123-CD');

  await waitFor(async () =>
    expect(await listOutboxItems(context)).toMatchObject([{ state: 'pending' }]),
  );
});

describe('a rejected photo of a completed order', () => {
  async function renderRejectedPhoto(target) {
    await takePhoto(target);
    await context.database.runTransaction(async (transaction) => {
      await transaction.update(workOrders).set({ progress: 'completed' });
      await transaction.update(attachments).set({ uploadState: 'failed' });
      await transaction
        .update(outboxItems)
        .set({ state: 'rejected', lastError: 'file_too_large' })
        .where(eq(outboxItems.entity, 'file'));
    });
    await renderApp(context, { name: 'Sync' });
    await screen.findByText(/too large for the server/);
  }

  function listAttachments() {
    return context.database.reader.select().from(attachments);
  }

  test('is replaced by a new photo for the same input', async () => {
    await renderRejectedPhoto(REQUIRED_PHOTO);

    await pressButton('Replace');

    await screen.findByText(/1 photo to upload/);
    expect(await listAttachments()).toMatchObject([{ ...REQUIRED_PHOTO, uploadState: 'pending' }]);
  });

  test('cannot be removed when the guide requires it', async () => {
    await renderRejectedPhoto(REQUIRED_PHOTO);

    await screen.findByText('Fuses fitted');
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });

  test('is removed after confirmation when it is optional', async () => {
    await renderRejectedPhoto(EXTRA_PHOTO);

    await pressButton('Remove');
    await pressButton('Remove file');

    await screen.findByText('Waiting');
    expect(await listAttachments()).toEqual([]);
  });
});
