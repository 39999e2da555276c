import type { ComponentType } from 'react';

import type { FileSharing, FileStore } from './files';
import type { DatePickerProps, SignaturePadProps } from './inputs';
import type { KeyValueStore } from './keyValueStore';
import type { GetPosition } from './location';
import type { Permission } from './permission';
import type { PhotoService, PickDocument } from './pickers';
import type { Scanner } from './scanner';
import type { OpenSqlite } from './sqlite';
import type {
  AppLifecycle,
  BackgroundSync,
  Fetch,
  HapticKind,
  Links,
  NetworkMonitor,
} from './system';

export type * from './files';
export type * from './inputs';
export type * from './keyValueStore';
export type * from './location';
export type * from './permission';
export type * from './pickers';
export type * from './scanner';
export type * from './sqlite';
export type * from './system';

/** Everything that the app needs from the phone. The entry point passes an implementation. */
export interface PlatformServices {
  appVersion: string;
  createUuid: () => string;
  fetch: Fetch;
  openSqlite: OpenSqlite;
  /** For tokens. Keys can contain letters, digits, `.`, `-` and `_`. */
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  files: FileStore;
  sharing: FileSharing;
  photos: PhotoService;
  pickDocument: PickDocument;
  scanner: Scanner;
  cameraPermission: Permission;
  locationPermission: Permission;
  getPosition: GetPosition;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  links: Links;
  backgroundSync: BackgroundSync;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  playHaptic: (kind: HapticKind) => void;
  DatePicker: ComponentType<DatePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
