import type { SqliteConnection } from '@/platform';
import { expoPlatform } from '@/platform/expo';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

// In a browser, expo-sqlite cannot open a path longer than 64 characters, journal suffix included.
const NAME_LENGTH = 32;

export async function openSqlite(name: string): Promise<SqliteConnection> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
  return expoPlatform.openSqlite(digest.slice(0, NAME_LENGTH));
}
