import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { HapticKind, PermissionStatus, Position, TemporaryFile } from '@/platform';

import type { Bytes } from './byteFileStore';

type Listener = (value: boolean) => void;

/** The state behind a fake platform. Tests assign the inputs and assert on the recorded calls. */
export class FakePhone {
  cameraPermission: PermissionStatus = 'granted';
  locationPermission: PermissionStatus = 'granted';
  /** Null acts as a timeout. */
  position: Position | null = { latitude: 45.764, longitude: 4.8357, accuracyMeters: 8 };
  isPhotoPickCancelled = false;
  pendingPhotoUri: string | null = null;
  /** Null acts as a cancelled picker. */
  pickedDocument: TemporaryFile | null = null;
  recognizedLines: string[] = [];

  isOnline = true;
  isBackgroundSyncRegistered = false;
  wakeLockCount = 0;
  openSettingsCount = 0;
  readonly openedUrls: string[] = [];
  readonly openedAddresses: string[] = [];
  readonly openedMessages: { phoneNumber: string; body: string }[] = [];
  readonly openedPaths: string[] = [];
  readonly sharedPaths: string[] = [];
  readonly haptics: HapticKind[] = [];

  readonly storedFiles = new Map<string, Bytes>();
  readonly temporaryFiles = new Map<string, Bytes>();
  readonly networkListeners = new Set<Listener>();
  readonly lifecycleListeners = new Set<Listener>();

  /** While offline, every request, upload and download rejects. */
  setOnline(isOnline: boolean) {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }

  setForeground(isForeground: boolean) {
    this.lifecycleListeners.forEach((listener) => listener(isForeground));
  }

  createTemporaryFile(fileName: string, mime: string, content: string | Uint8Array): TemporaryFile {
    const uri = `file:///cache/${randomUUID()}/${fileName}`;
    const bytes = new Uint8Array(Buffer.from(content));
    this.temporaryFiles.set(uri, bytes);
    return { uri, fileName, mime, sizeBytes: bytes.length };
  }

  /** A real JPEG, because the server reads the media type from the bytes. */
  createPhoto() {
    const content = readFileSync(join(__dirname, 'photo.jpg'));
    return this.createTemporaryFile('photo.jpg', 'image/jpeg', content);
  }

  createSignature() {
    const content = readFileSync(join(__dirname, 'signature.png'));
    return this.createTemporaryFile('signature.png', 'image/png', content);
  }
}
