import type { Executor } from './connection';

/**
 * Builds the query once for each executor. For a query on a hot path, Drizzle's building takes
 * longer than SQLite's execution, and it blocks the JavaScript thread.
 */
export function definePreparedQuery<Query>(
  buildQuery: (executor: Executor) => { prepare: () => Query },
): (executor: Executor) => Query {
  const queriesByExecutor = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queriesByExecutor.get(executor) ?? buildQuery(executor).prepare();
    queriesByExecutor.set(executor, query);
    return query;
  };
}
