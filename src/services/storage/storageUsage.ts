import {
  clearLocalUris,
  getDatabaseSizeBytes,
  getLocalFileSizes,
  listRemovableFiles,
  type LocalFileSizes,
} from '@/database/queries/storage';

import type { ServiceContext } from '../context';
import { getExportDirectory } from './exportDirectory';

export interface StorageUsage extends LocalFileSizes {
  recordBytes: number;
}

export async function getStorageUsage(context: ServiceContext): Promise<StorageUsage> {
  const { database, platform } = context;
  const [sizes, recordBytes, exportBytes] = await Promise.all([
    getLocalFileSizes(database.reader),
    getDatabaseSizeBytes(database.reader),
    platform.files.getDirectorySizeBytes(getExportDirectory(context)),
  ]);
  return {
    photoBytes: sizes.photoBytes,
    documentBytes: sizes.documentBytes + exportBytes,
    removableBytes: sizes.removableBytes + exportBytes,
    recordBytes,
  };
}

/** Deletes exported copies and the files of synced orders, which download again on demand. */
export async function deleteRemovableFiles(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  await platform.files.deleteDirectory(getExportDirectory(context));

  const deletedIds: string[] = [];
  try {
    for (const { id, path } of await listRemovableFiles(database.reader)) {
      await platform.files.deleteFile(path);
      deletedIds.push(id);
    }
  } finally {
    await database.runTransaction((transaction) => clearLocalUris(transaction, deletedIds));
  }
}
