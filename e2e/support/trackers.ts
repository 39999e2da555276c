import { randomInt } from 'node:crypto';

import { validateImei } from '@/domain/imei';

import { e2eSettings } from './settings';
import { setScenario } from '../../dev/simulatorClient';
import { getUrl } from '../../dev/stack/settings';

/** Returns a valid IMEI that the seed and the other tests do not use. */
export function createImei(): string {
  const imei = `86${randomInt(1e12, 1e13)}`;
  return validateImei(imei) === null ? imei : createImei();
}

/** Takes an id from dev/tracker-simulator/scenarios.py. The IMEI need not be linked yet. */
export async function setTrackerScenario(imei: string, scenarioId: string) {
  await setScenario(getUrl(e2eSettings, 'simulator'), imei, scenarioId);
}
