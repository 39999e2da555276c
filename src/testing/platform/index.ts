import { randomUUID } from 'node:crypto';

import type {
  Fetch,
  KeyValueStore,
  Permission,
  PhotoPickResult,
  PhotoService,
  PlatformServices,
} from '@/platform';

import { createByteFileStore } from './byteFileStore';
import { createFakeComponents } from './fakeComponents';
import { FakePhone } from './FakePhone';
import { createFakeSqlite } from './fakeSqlite';

export interface FakePlatform extends PlatformServices {
  fake: FakePhone;
}

function createKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createPermission(
  phone: FakePhone,
  name: 'cameraPermission' | 'locationPermission',
): Permission {
  return {
    getStatus: async () => phone[name],
    requestAccess: async () => {
      if (phone[name] === 'undetermined') phone[name] = 'granted';
      return phone[name] === 'granted';
    },
  };
}

function createFileStore({ storedFiles, temporaryFiles }: FakePhone, fetch: Fetch) {
  return createByteFileStore({
    fetch,
    storage: {
      get: async (path) => storedFiles.get(path),
      set: async (path, bytes) => storedFiles.set(path, bytes),
      delete: async (path) => storedFiles.delete(path),
      listPaths: async () => [...storedFiles.keys()],
    },
    readTemporaryFile: async (uri) => {
      const bytes = temporaryFiles.get(uri);
      if (!bytes) throw new Error(`No temporary file exists at uri "${uri}"`);
      return bytes;
    },
    createDisplayUri: (path) => `file:///documents/${path}`,
  });
}

function createPhotoService(phone: FakePhone, cameraPermission: Permission): PhotoService {
  async function pickPhoto(): Promise<PhotoPickResult> {
    if (phone.isPhotoPickCancelled) return { status: 'cancelled' };
    return { status: 'picked', uri: phone.createPhoto().uri };
  }
  return {
    takePhoto: async () =>
      (await cameraPermission.requestAccess()) ? pickPhoto() : { status: 'denied' },
    pickPhoto,
    getPendingPhotoUri: async () => {
      const uri = phone.pendingPhotoUri;
      phone.pendingPhotoUri = null;
      return uri;
    },
    compressPhoto: async () => phone.createPhoto(),
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** An in-memory platform with real SQLite. `options.fetch` also carries uploads and downloads. */
export function createFakePlatform(options: { fetch?: Fetch } = {}): FakePlatform {
  const phone = new FakePhone();
  const cameraPermission = createPermission(phone, 'cameraPermission');
  const locationPermission = createPermission(phone, 'locationPermission');
  const { DatePicker, ScannerView, SignaturePad } = createFakeComponents(phone);
  const fetch: Fetch = async (input, init) => {
    if (!phone.isOnline) throw new TypeError('Network request failed');
    return (options.fetch ?? globalThis.fetch)(input, init);
  };

  return {
    fake: phone,
    appVersion: '1.2.3',
    createUuid: () => randomUUID(),
    fetch,
    openSqlite: createFakeSqlite(),
    secureStore: createKeyValueStore(),
    settingsStore: createKeyValueStore(),
    files: createFileStore(phone, fetch),
    sharing: {
      openFile: async (path) => void phone.openedPaths.push(path),
      shareFile: async (path) => void phone.sharedPaths.push(path),
    },
    photos: createPhotoService(phone, cameraPermission),
    pickDocument: async () => phone.pickedDocument,
    scanner: { ScannerView, recognizeText: async () => phone.recognizedLines },
    cameraPermission,
    locationPermission,
    getPosition: async (_timeoutMs, { mayPrompt = true } = {}) => {
      if (mayPrompt) await locationPermission.requestAccess();
      if (phone.locationPermission !== 'granted') return { status: 'denied' };
      const { position } = phone;
      return position ? { status: 'located', position } : { status: 'unavailable' };
    },
    network: {
      getIsOnline: async () => phone.isOnline,
      addListener: (listener) => addListener(phone.networkListeners, listener),
    },
    lifecycle: { addListener: (listener) => addListener(phone.lifecycleListeners, listener) },
    links: {
      openUrl: async (url) => void phone.openedUrls.push(url),
      openMap: async (address) => void phone.openedAddresses.push(address),
      openSms: async (phoneNumber, body) => void phone.openedMessages.push({ phoneNumber, body }),
      openSettings: async () => void phone.openSettingsCount++,
    },
    backgroundSync: {
      registerTask: async () => void (phone.isBackgroundSyncRegistered = true),
      unregisterTask: async () => void (phone.isBackgroundSyncRegistered = false),
    },
    acquireWakeLock: () => {
      phone.wakeLockCount++;
      return () => void phone.wakeLockCount--;
    },
    playHaptic: (kind) => void phone.haptics.push(kind),
    DatePicker,
    SignaturePad,
  };
}
