import type { SyncContext } from '../context';
import { createCommandMonitor } from './commandMonitor';
import { createCommandSender, type PushOrder } from './commandSender';
import type { SyncWorker } from '../sync/worker';

/** Its state is the `commands` table, so `runTask` must follow every commit. */
export function createCommandQueue(context: SyncContext, pushOrder: PushOrder): SyncWorker {
  const workers = [createCommandSender(context, pushOrder), createCommandMonitor(context)];
  return {
    runTask: async (options) => {
      await Promise.all(workers.map((worker) => worker.runTask(options)));
    },
    stop: async () => {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
