import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

import { bundleDirectory, e2eSettings, READY_MESSAGE } from './settings';
import { reportFailure } from '../../dev/stack/errors';
import { assertPortsAreFree } from '../../dev/stack/ports';
import { getExpoEnvironment, runStack } from '../../dev/stack/runStack';
import { deleteData, prepareData, PYTHON } from '../../dev/stack/server';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../../dev/stack/settings';

function exportDevEntry() {
  execFileSync(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', bundleDirectory, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      // Each test has new browser storage, so databaseId can be a constant.
      env: { ...process.env, ...getExpoEnvironment(e2eSettings, 'e2e') },
      stdio: 'inherit',
    },
  );
}

async function serveStack() {
  await assertPortsAreFree(Object.values(e2eSettings.ports));
  // A killed run leaves its database behind.
  deleteData(e2eSettings);
  exportDevEntry();
  const command =
    `${PYTHON} -m http.server ${e2eSettings.ports.app.number} --bind ${LOOPBACK_HOST} ` +
    `--directory ${relative(ROOT_DIRECTORY, bundleDirectory)}`;
  try {
    prepareData(e2eSettings);
    await runStack(e2eSettings, { name: 'app', command, env: {} }, READY_MESSAGE);
  } finally {
    deleteData(e2eSettings);
  }
}

serveStack().catch(reportFailure);
