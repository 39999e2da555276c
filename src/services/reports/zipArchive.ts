import { Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from '@/platform';

export interface ZipEntry {
  name: string;
  sourcePath: string;
}

/** Holds one entry in memory at a time. JPEG and PDF are already compressed, so none is deflated. */
export async function writeZipArchive(
  files: FileStore,
  archivePath: string,
  entries: readonly ZipEntry[],
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await files.appendFile(archivePath, chunk);
  }

  await files.deleteFile(archivePath);
  for (const { name, sourcePath } of entries) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(await files.readBytes(sourcePath), true);
    await flushChunks();
  }
  archive.end();
  await flushChunks();
}
