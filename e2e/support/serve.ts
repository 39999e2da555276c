import { e2eSettings, READY_MESSAGE } from './settings';
import { reportFailure } from '../../dev/stack/errors';
import { assertPortsAreFree } from '../../dev/stack/ports';
import { runStack } from '../../dev/stack/runStack';
import { deleteData, prepareData } from '../../dev/stack/server';
import { exportWebBundle } from '../../dev/stack/webBundle';

async function serveStack() {
  await assertPortsAreFree(Object.values(e2eSettings.ports));
  // A killed run leaves its database behind.
  deleteData(e2eSettings);
  const command = exportWebBundle(e2eSettings);
  try {
    prepareData(e2eSettings);
    await runStack(e2eSettings, { name: 'app', command, env: {} }, READY_MESSAGE);
  } finally {
    deleteData(e2eSettings);
  }
}

serveStack().catch(reportFailure);
