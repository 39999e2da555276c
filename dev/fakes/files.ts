import type { FileSharing, TemporaryFile } from '@/platform';
import { createByteFileStore } from '@/testing/platform/byteFileStore';
import { del, get, keys, set } from 'idb-keyval';

export function createTemporaryFile(blob: Blob, fileName: string): TemporaryFile {
  return { uri: URL.createObjectURL(blob), fileName, mime: blob.type, sizeBytes: blob.size };
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const files = createByteFileStore({
  storage: { get, set, delete: del, listPaths: keys<string> },
  fetch: (input, init) => fetch(input, init),
  readTemporaryFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  createDisplayUri: (_path, bytes) => URL.createObjectURL(new Blob([bytes])),
});

async function createObjectUrl(path: string, mime: string): Promise<string> {
  return URL.createObjectURL(new Blob([await files.readBytes(path)], { type: mime }));
}

export const sharing: FileSharing = {
  openFile: async (path, mime) => {
    const tab = window.open(await createObjectUrl(path, mime));
    if (!tab) throw new Error(`The browser blocked the pop-up for path "${path}"`);
  },
  shareFile: async (path, mime) => {
    const link = document.createElement('a');
    link.href = await createObjectUrl(path, mime);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
