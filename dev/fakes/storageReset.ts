import { clear } from 'idb-keyval';

import { databaseId } from '../environment';

const STORAGE_KEY = 'dev.databaseId';

/** Acts as a fresh install when `npm run dev:reset` has replaced the server's database. */
export async function clearStorageAfterReset(): Promise<void> {
  const previousId = localStorage.getItem(STORAGE_KEY);
  if (previousId !== null && previousId !== databaseId) {
    const rootDirectory = await navigator.storage.getDirectory();
    for await (const name of rootDirectory.keys()) {
      await rootDirectory.removeEntry(name, { recursive: true });
    }
    await clear();
    localStorage.clear();
  }
  localStorage.setItem(STORAGE_KEY, databaseId);
}
