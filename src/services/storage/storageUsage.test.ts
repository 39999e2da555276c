import { enqueueFileUpload } from '@/database/outbox';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import {
  insertCompletedOrder,
  insertFile,
  insertSyncedOrder,
  serveMedia,
} from '@/testing/insertReports';

import { deleteRemovableFiles, getStorageUsage } from './storageUsage';
import { openReport } from '../reports/exportReport';
import { downloadAttachment } from '../sync/downloads';

let context;

beforeEach(async () => {
  context = await createTestContext({ fetch: serveMedia });
});

function insertLocalFile(order, overrides = {}) {
  return insertFile(context, order, { isLocal: true, ...overrides });
}

function listStoredPaths() {
  return [...context.platform.fake.storedFiles.keys()];
}

describe('getStorageUsage', () => {
  test('sums the files that are on the phone by kind', async () => {
    const order = await insertOrder(context);
    await insertLocalFile(order, { sizeBytes: 300 });
    await insertLocalFile(order, { sizeBytes: 20, kind: 'manual' });
    await insertFile(context, order, { sizeBytes: 5000 });

    expect(await getStorageUsage(context)).toMatchObject({ photoBytes: 300, documentBytes: 20 });
  });

  test('counts only the files of synced orders as removable', async () => {
    await insertLocalFile(await insertSyncedOrder(context), { sizeBytes: 300 });
    await insertLocalFile(await insertOrder(context), { sizeBytes: 20 });

    expect(await getStorageUsage(context)).toMatchObject({ removableBytes: 300 });
  });

  test('reports the growth of the database', async () => {
    const { recordBytes } = await getStorageUsage(context);

    await insertOrder(context, { instructions: 'x'.repeat(1_000_000) });

    expect((await getStorageUsage(context)).recordBytes).toBeGreaterThan(recordBytes);
  });
});

describe('deleteRemovableFiles', () => {
  test("deletes a synced order's photos, report and exported copy", async () => {
    const order = await insertSyncedOrder(context);
    await insertLocalFile(order);
    await openReport(context, order.id);

    await deleteRemovableFiles(context);

    expect(listStoredPaths()).toEqual([]);
    expect(await getStorageUsage(context)).toMatchObject({ photoBytes: 0, documentBytes: 0 });
  });

  test('lets a deleted file download again', async () => {
    const photo = await insertLocalFile(await insertSyncedOrder(context), { content: 'original' });
    await deleteRemovableFiles(context);

    const path = await downloadAttachment(context, photo.id);

    expect(await context.platform.files.readText(path)).toBe('original');
  });

  test.each([
    ['an open order', insertOrder],
    ['a completed order that has not synced', insertCompletedOrder],
  ])('keeps an uploaded file of %s', async (_description, insertOwningOrder) => {
    const photo = await insertLocalFile(await insertOwningOrder(context));

    await deleteRemovableFiles(context);

    expect(listStoredPaths()).toEqual([photo.localUri]);
  });

  test('keeps a file that has no remoteKey', async () => {
    const photo = await insertLocalFile(await insertSyncedOrder(context), { remoteKey: null });

    await deleteRemovableFiles(context);

    expect(listStoredPaths()).toEqual([photo.localUri]);
  });

  test('keeps a file that is queued again after the server lost it', async () => {
    const photo = await insertLocalFile(await insertSyncedOrder(context));
    await context.database.runTransaction((transaction) =>
      enqueueFileUpload(transaction, { ...photo, attachmentId: photo.id }),
    );

    await deleteRemovableFiles(context);

    expect(listStoredPaths()).toEqual([photo.localUri]);
  });

  test('records the deletions that precede a failure', async () => {
    const order = await insertSyncedOrder(context);
    await insertLocalFile(order, { sizeBytes: 100 });
    await insertLocalFile(order, { sizeBytes: 100 });
    jest
      .spyOn(context.platform.files, 'deleteFile')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(deleteRemovableFiles(context)).rejects.toThrow('EIO');

    expect(await getStorageUsage(context)).toMatchObject({ photoBytes: 100 });
  });
});
