import type { PlatformServices } from '@/platform';
import { expoPlatform } from '@/platform/expo';

import { DatePicker } from './DatePicker';
import { files, sharing } from './files';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { network } from './network';
import { cameraPermission, getPosition, locationPermission } from './permissions';
import { photos, pickDocument } from './pickers';
import { scanner } from './scanner';
import { SignaturePad } from './SignaturePad';
import { openSqlite } from './sqlite';
import { clearStorageAfterReset } from './storageReset';
import { acquireTabLock } from './tabLock';

export async function createBrowserPlatform(): Promise<PlatformServices> {
  await acquireTabLock();
  await clearStorageAfterReset();

  const { appVersion, createUuid, settingsStore } = expoPlatform;
  return {
    appVersion,
    createUuid,
    lifecycle,
    openSqlite,
    settingsStore,
    secureStore: settingsStore,
    fetch: (input, init) => fetch(input, init),
    files,
    sharing,
    photos,
    pickDocument,
    scanner,
    cameraPermission,
    locationPermission,
    getPosition,
    network,
    links,
    backgroundSync: { registerTask: async () => {}, unregisterTask: async () => {} },
    acquireWakeLock: () => () => {},
    playHaptic: () => {},
    DatePicker,
    SignaturePad,
  };
}
