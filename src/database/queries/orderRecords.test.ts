import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertRow } from '@/testing/insertRecords';

import { findOrderChildren } from './orderRecords';
import { orderNotes } from '../schema/evidence';

test('lists children by time, and then in order of insertion', async () => {
  const context = await createTestContext();
  const { id: workOrderId } = await insertOrder(context);
  const times = { c: '2026-03-02T09:00:00Z', b: '2026-03-02T08:00:00Z', a: '2026-03-02T09:00:00Z' };
  for (const [id, createdAt] of Object.entries(times)) {
    await insertRow(context, orderNotes, { id, workOrderId, createdAt, kind: 'free', text: '' });
  }

  const { notes } = await findOrderChildren(context.database.reader, workOrderId);

  expect(notes.map((note) => note.id)).toEqual(['b', 'c', 'a']);
});
