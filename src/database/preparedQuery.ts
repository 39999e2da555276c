import { type Placeholder, sql } from 'drizzle-orm';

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

/**
 * The placeholder `limit`. SQLite compiles a statement again each time that a bare LIMIT parameter
 * is bound. Drizzle accepts an expression there, although its types do not.
 */
export const LIMIT_PLACEHOLDER = sql`${sql.placeholder('limit')} + 0` as unknown as Placeholder;
