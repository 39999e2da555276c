import { setTimeout } from 'node:timers/promises';

import type { Device, PullPage, PushItem, Vehicle } from '@/api/types';

import { adminUrl, settings } from './stack';
import { setScenario } from '../dev/simulatorClient';
import { getUrl } from '../dev/stack/settings';
import testData from '../dev/test-data.json';

const REPORT_POLL_INTERVAL_MS = 100;

/** The server knows only the first two, so both phones can create the same device. */
export const IMEIS = testData.spareImeis.slice(0, 3);

export interface ServerState extends Pick<PullPage, 'workOrders' | 'companies'> {
  vehicles: Vehicle[];
  devices: Device[];
  appliedItems: PushItem[];
}

/** The endpoints are in server/tests/sync/admin_app.py. */
export async function callAdminApi(path: string, body?: unknown) {
  const response = await fetch(`${adminUrl}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`POST /${path} returned ${response.status}: ${text}`);
  return JSON.parse(text);
}

export function readServerState(): Promise<ServerState> {
  return callAdminApi('read-state');
}

export async function resetServer() {
  const fixtures = await callAdminApi('reset-data', IMEIS.slice(0, 2));
  // The gateway resolves an IMEI to a device id only when the tracker connects.
  for (const imei of IMEIS) await setScenario(getUrl(settings, 'simulator'), imei, 'healthy');
  return fixtures;
}

export async function waitForReports() {
  while (await callAdminApi('has-pending-report')) await setTimeout(REPORT_POLL_INTERVAL_MS);
}
