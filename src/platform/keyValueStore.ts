export interface KeyValueStore {
  /** Resolves to null for a missing key, and rejects when the store cannot be read. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
