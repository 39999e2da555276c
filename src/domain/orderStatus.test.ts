import { getOrderStatus } from './orderStatus';

const SYNCED_AT = '2027-01-09T10:00:00Z';

test.each([
  ['open', null, 'clean', 'open'],
  ['in_progress', null, 'pending', 'in_progress'],
  ['in_progress', null, 'error', 'sync_error'],
  ['completed', null, 'clean', 'completed'],
  ['completed', SYNCED_AT, 'pending', 'completed'],
  ['completed', SYNCED_AT, 'clean', 'synced'],
])('maps progress %s, syncedAt %s and outbox %s to %s', (progress, syncedAt, outbox, expected) => {
  expect(getOrderStatus({ progress, syncedAt }, outbox)).toBe(expected);
});
