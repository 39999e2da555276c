import type { KeyValueStore } from '@/platform';
import { create } from 'zustand';

import testData from './test-data.json';

const STORAGE_KEY = 'dev.controls';

export interface DevControls {
  isAirplaneModeOn: boolean;
  isCameraDenied: boolean;
  isLocationDenied: boolean;
  /** Acts as a fresh install until the app requests a permission. */
  isPermissionUndetermined: boolean;
  /** The IMEI on the label that the browser's scanner shows. */
  labelImei: string;
}

export const useDevControls = create<DevControls>()(() => ({
  isAirplaneModeOn: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isPermissionUndetermined: false,
  labelImei: testData.spareImeis[0] ?? testData.selfInstallImei,
}));

/** Loads the saved controls, and saves every later change. */
export async function restoreDevControls(store: KeyValueStore): Promise<void> {
  const savedJson = await store.getItem(STORAGE_KEY);
  if (savedJson) useDevControls.setState(JSON.parse(savedJson) as DevControls);
  useDevControls.subscribe((controls) => void store.setItem(STORAGE_KEY, JSON.stringify(controls)));
}
