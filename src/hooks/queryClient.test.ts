import { setImmediate } from 'node:timers/promises';

import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, DATABASE_QUERY_KEY, invalidateDatabaseQueries } from './queryClient';

/** Starts a read and reports three commits while it runs. */
async function commitDuringRead() {
  const queryClient = createQueryClient();
  const readResolvers = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: [DATABASE_QUERY_KEY, 'order'],
    queryFn: () => new Promise((resolve) => readResolvers.push(resolve)),
    staleTime: Infinity,
  });
  observer.subscribe(() => undefined);
  for (let index = 0; index < 3; index += 1) invalidateDatabaseQueries(queryClient);
  readResolvers[0]('first result');
  await setImmediate();
  return { observer, readResolvers };
}

it('delivers the result of a read that was running during a commit', async () => {
  const { observer } = await commitDuringRead();

  expect(observer.getCurrentResult().data).toBe('first result');
});

it('reads exactly once more for all commits during a read', async () => {
  const { readResolvers } = await commitDuringRead();

  expect(readResolvers).toHaveLength(2);
});
