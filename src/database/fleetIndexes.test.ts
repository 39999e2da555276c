import { sql } from 'drizzle-orm';

import { createSyncFixture } from '@/testing/createSyncFixture';

test('devices are indexed by search key after the first sync', async () => {
  const { context } = await createSyncFixture();

  await context.sync.syncNow();

  const plan = await context.database.reader.get(
    sql`explain query plan select id from devices order by search_key`,
  );
  expect(plan.at(-1)).toContain('devices_search_key_index');
});
