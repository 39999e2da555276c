export type Unsubscribe = () => void;

/** For text responses; files go through `FileStore`. It has no timeout, so pass a `signal`. */
export type Fetch = (input: Request | string, init?: RequestInit) => Promise<Response>;

/** As the system reports it, which can be wrong either way. It must never prevent a request. */
export interface NetworkMonitor {
  getIsOnline: () => Promise<boolean>;
  /** `true` is repeated only when the phone changes network or its internet access changes. */
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  addListener: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openMap: (address: string) => Promise<void>;
  /** Opens the SMS app with a draft, which the user sends. */
  openSms: (phoneNumber: string, body: string) => Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}

/** Schedules the sync task that the entry point defines. It runs every 15 minutes at best. */
export interface BackgroundSync {
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'error';
