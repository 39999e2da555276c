import type {
  Fetch,
  FileStore,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '@/platform';
import { encodeHex } from '@/platform/hex';

export type Bytes = Uint8Array<ArrayBuffer>;

interface ByteStorage {
  get: (path: string) => Promise<Bytes | undefined>;
  set: (path: string, bytes: Bytes) => Promise<unknown>;
  delete: (path: string) => Promise<unknown>;
  listPaths: () => Promise<string[]>;
}

interface ByteFileStoreOptions {
  storage: ByteStorage;
  fetch: Fetch;
  readTemporaryFile: (uri: string) => Promise<Bytes>;
  createDisplayUri: (path: string, bytes: Bytes) => string;
}

/** A `FileStore` on web-standard APIs only, so that Node and browsers share it. */
export function createByteFileStore(options: ByteFileStoreOptions): FileStore {
  const { storage, fetch, readTemporaryFile, createDisplayUri } = options;

  async function readBytes(path: string): Promise<Bytes> {
    const bytes = await storage.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await storage.set(path, new Uint8Array(bytes));
  }

  async function appendFile(path: string, bytes: Uint8Array): Promise<void> {
    const existingBytes = (await storage.get(path)) ?? new Uint8Array();
    const content = new Uint8Array(existingBytes.length + bytes.length);
    content.set(existingBytes);
    content.set(bytes, existingBytes.length);
    await storage.set(path, content);
  }

  async function computeSha256(path: string): Promise<string> {
    return encodeHex(await crypto.subtle.digest('SHA-256', await readBytes(path)));
  }

  async function listDirectory(directory: string): Promise<string[]> {
    return (await storage.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  async function deleteDirectory(directory: string): Promise<void> {
    await Promise.all((await listDirectory(directory)).map((path) => storage.delete(path)));
  }

  async function getDirectorySizeBytes(directory: string): Promise<number> {
    const contents = await Promise.all((await listDirectory(directory)).map(readBytes));
    return contents.reduce((total, bytes) => total + bytes.length, 0);
  }

  async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const { url, path, headers, signal } = request;
    const bytes = await readBytes(path);
    const body = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    body.append(request.fieldName, new Blob([bytes], { type: request.mime }), fileName);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    request.onProgress?.(bytes.length, bytes.length);
    return { status: response.status, body: await response.text() };
  }

  async function downloadFile(request: TransferRequest): Promise<TransferResponse> {
    const response = await fetch(request.url, { headers: request.headers, signal: request.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.ok) await writeFile(request.path, bytes);
    return { status: response.status, body: '' };
  }

  return {
    importFile: async (sourceUri, path) => writeFile(path, await readTemporaryFile(sourceUri)),
    writeFile,
    appendFile,
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    hasFile: async (path) => (await storage.get(path)) !== undefined,
    getDisplayUri: async (path) => createDisplayUri(path, await readBytes(path)),
    computeSha256,
    deleteFile: async (path) => void (await storage.delete(path)),
    deleteDirectory,
    getDirectorySizeBytes,
    uploadFile,
    downloadFile,
  };
}
