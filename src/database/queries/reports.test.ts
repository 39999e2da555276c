import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { insertCompletedOrder, insertFile, insertSyncedOrder } from '@/testing/insertReports';

import { listReports } from './reports';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function readReports(options = {}) {
  return listReports(context.database.reader, { searchText: '', limit: 10, ...options });
}

async function readOrderNumbers(options) {
  return (await readReports(options)).map((report) => report.number);
}

test('omits an order that is not completed', async () => {
  await insertOrder(context, { progress: 'in_progress' });

  expect(await readReports()).toEqual([]);
});

test('returns the most recently completed orders up to the limit', async () => {
  await insertSyncedOrder(context, { number: 'WO-2', completedAt: '2026-02-02T10:00:00.000Z' });
  await insertSyncedOrder(context, { number: 'WO-1', completedAt: '2026-02-01T10:00:00.000Z' });
  await insertCompletedOrder(context, { number: 'WO-3', completedAt: '2026-02-03T10:00:00.000Z' });

  expect(await readOrderNumbers({ limit: 2 })).toEqual(['WO-3', 'WO-2']);
});

test.each(['ft 907', 'harbour', 'wo-77'])(
  'finds a report by the search text "%s"',
  async (searchText) => {
    await insertSyncedOrder(context);
    await insertSyncedOrder(context, {
      number: 'WO-77',
      vehicle: { plate: 'FT-907-RS' },
      company: { name: 'Harbour Couriers' },
    });

    expect(await readOrderNumbers({ searchText })).toEqual(['WO-77']);
  },
);

test("counts the upload progress of the order's own files", async () => {
  const order = await insertCompletedOrder(context);
  await insertFile(context, order);
  await insertFile(context, order, { kind: 'signature', uploadState: 'pending' });
  await insertFile(context, order, { kind: 'manual' });
  await insertFile(context, await insertOrder(context));

  expect(await readReports()).toMatchObject([
    { status: 'completed', photoCount: 1, fileCount: 2, uploadedFileCount: 1 },
  ]);
});
