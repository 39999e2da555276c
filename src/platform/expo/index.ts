import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '@/platform';

import { backgroundSync } from './backgroundSync';
import { DatePicker } from './DatePicker';
import { fetchText } from './fetch';
import { files } from './files';
import { playHaptic } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { getPosition } from './location';
import { network } from './network';
import { cameraPermission, locationPermission } from './permissions';
import { photos, pickDocument } from './pickers';
import { scanner } from './scanner';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { openSqlite } from './sqlite';
import { acquireWakeLock } from './wakeLock';

export { defineBackgroundSyncTask } from './backgroundSync';

export const expoPlatform: PlatformServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: randomUUID,
  fetch: fetchText,
  openSqlite,
  secureStore,
  settingsStore: AsyncStorage,
  files,
  sharing,
  photos,
  pickDocument,
  scanner,
  cameraPermission,
  locationPermission,
  getPosition,
  network,
  lifecycle,
  links,
  backgroundSync,
  acquireWakeLock,
  playHaptic,
  DatePicker,
  SignaturePad,
};
