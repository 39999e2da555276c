import { fetch } from 'expo/fetch';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, UploadType } from 'expo-file-system';

import type { FileStore, TransferRequest, TransferResponse, UploadRequest } from '@/platform';
import { encodeHex } from '@/platform/hex';

import { getStoredDirectory, getStoredFile, getUniqueCacheFile } from './paths';
import { rejectOnAbort } from './rejectOnAbort';

function prepareDestination(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Fills a cache file and then moves it, so that a killed app leaves no partial file at `path`. */
async function writeAtomically(
  path: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  const destination = prepareDestination(path);
  const partialFile = getUniqueCacheFile('partial');
  try {
    await writeContent(partialFile);
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

async function computeSha256(path: string): Promise<string> {
  return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, await getStoredFile(path).bytes()));
}

function deleteIfExists(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}

async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { status, body } = await getStoredFile(request.path).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: request.fieldName,
    mimeType: request.mime,
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) => request.onProgress?.(bytesSent, totalBytes),
  });
  return { status, body };
}

// File.downloadFileAsync reports an HTTP status only inside the text of its error.
async function downloadFile(request: TransferRequest): Promise<TransferResponse> {
  const response = await fetch(request.url, { headers: request.headers, signal: request.signal });
  if (response.ok) {
    const content = await rejectOnAbort(response.arrayBuffer(), request.signal);
    await writeAtomically(request.path, (file) => file.write(new Uint8Array(content)));
  }
  return { status: response.status, body: '' };
}

export const files: FileStore = {
  importFile: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  writeFile: (path, content) => writeAtomically(path, (file) => file.write(content)),
  appendFile: async (path, bytes) => prepareDestination(path).write(bytes, { append: true }),
  readBytes: async (path) => getStoredFile(path).bytes(),
  readText: async (path) => getStoredFile(path).text(),
  hasFile: async (path) => getStoredFile(path).exists,
  getDisplayUri: async (path) => getStoredFile(path).uri,
  computeSha256,
  deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
  deleteDirectory: async (path) => deleteIfExists(getStoredDirectory(path)),
  getDirectorySizeBytes: async (path) => {
    const directory = getStoredDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  uploadFile,
  downloadFile,
};
