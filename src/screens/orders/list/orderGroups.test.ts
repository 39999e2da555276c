import { buildOrderListItems, findActiveOrder, getOrderGroup } from './orderGroups';

const NOW = new Date('2026-03-02T09:00:00');

describe('getOrderGroup', () => {
  it.each([
    ['2026-03-01T23:59:00', 'overdue'],
    ['2026-03-02T07:00:00', 'today'],
    ['2026-03-03T00:00:00', 'tomorrow'],
    ['2026-03-04T00:00:00', 'later'],
    [null, 'unscheduled'],
  ])('puts an order scheduled at %s in %s', (scheduledAt, expectedGroup) => {
    expect(getOrderGroup({ scheduledAt, completedAt: null }, NOW)).toBe(expectedGroup);
  });

  it('groups a completed order by its completion day', () => {
    const order = { scheduledAt: '2026-03-04T08:00:00', completedAt: '2026-03-01T10:00:00' };

    expect(getOrderGroup(order, NOW)).toBe('earlier');
  });
});

it('puts a header before each group that has orders', () => {
  const orders = [
    { id: 'first', scheduledAt: null, completedAt: null },
    { id: 'second', scheduledAt: '2026-03-02T11:00:00', completedAt: null },
  ];

  const keys = buildOrderListItems(orders, NOW).map((item) => item.key);

  expect(keys).toEqual(['today', 'second', 'unscheduled', 'first']);
});

describe('findActiveOrder', () => {
  const order = { status: 'in_progress', cancelledAt: null, startedAt: '2026-03-02T08:00:00Z' };

  it('returns the most recently started order', () => {
    const laterOrder = { ...order, startedAt: '2026-03-02T08:30:00Z' };

    expect(findActiveOrder([order, laterOrder])).toBe(laterOrder);
  });

  it('ignores a cancelled order', () => {
    expect(findActiveOrder([{ ...order, cancelledAt: '2026-03-02T08:10:00Z' }])).toBeUndefined();
  });
});
