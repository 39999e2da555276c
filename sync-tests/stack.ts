import { startEmptyStack } from '../dev/stack/emptyStack';
import { PYTHON } from '../dev/stack/server';
import { LOOPBACK_HOST } from '../dev/stack/settings';
import { readTestSettings } from '../dev/stack/testSettings';

export const settings = readTestSettings('sync', 'SYNC_BASE_PORT', 18_090);
export const adminUrl = `http://${LOOPBACK_HOST}:${settings.ports.app.number}`;

/** Starts the API, gateway, simulator and admin API. Resolves to a function that stops them. */
export function startStack() {
  const adminCommand =
    `${PYTHON} -m uvicorn tests.sync.admin_app:app --app-dir server ` +
    `--port ${settings.ports.app.number} --log-level warning`;
  const apiCommand =
    `${PYTHON} -P server/tests/sync/small_page_cli.py run-api ` +
    `--host ${LOOPBACK_HOST} --port ${settings.ports.api.number}`;
  return startEmptyStack(settings, { api: apiCommand, app: adminCommand });
}
