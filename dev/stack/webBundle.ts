import { execFileSync } from 'node:child_process';
import { join, relative } from 'node:path';

import { getExpoEnvironment } from './runStack';
import { PYTHON } from './server';
import { LOOPBACK_HOST, ROOT_DIRECTORY, type StackSettings } from './settings';

/** Builds the dev entry in production mode. Returns the command that serves it. */
export function exportWebBundle(settings: StackSettings): string {
  const directory = join(settings.mediaDirectory, '../bundle');
  execFileSync(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', directory, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      // Each browser context has new storage, so databaseId can be a constant.
      env: { ...process.env, ...getExpoEnvironment(settings, 'e2e') },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return (
    `${PYTHON} -m http.server ${settings.ports.app.number} --bind ${LOOPBACK_HOST} ` +
    `--directory ${relative(ROOT_DIRECTORY, directory)}`
  );
}
