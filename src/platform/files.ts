/** A file that the system may delete at any time. `FileStore.importFile` keeps a copy. */
export interface TemporaryFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  mime: string;
  /** The name of the multipart field that holds the file. */
  fieldName: string;
  /** The other multipart fields. */
  fields: Record<string, string>;
  onProgress?: (sentBytes: number, totalBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a download. */
  body: string;
}

/**
 * Persistent files. Every `path` is relative, because iOS moves the document directory on each
 * update. Writing creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  importFile: (sourceUri: string, path: string) => Promise<void>;
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  appendFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  readText: (path: string) => Promise<string>;
  hasFile: (path: string) => Promise<boolean>;
  /** A URI for an image component. It is valid until the app exits, so it must not be stored. */
  getDisplayUri: (path: string) => Promise<string>;
  /** Resolves to the digest in lower-case hexadecimal. */
  computeSha256: (path: string) => Promise<string>;
  /** Does nothing for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes its contents too. Does nothing for a missing directory. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Includes subdirectories. Resolves to 0 for a missing directory. */
  getDirectorySizeBytes: (path: string) => Promise<number>;
  /** Sends a multipart POST. Resolves for every HTTP status; rejects on network error or abort. */
  uploadFile: (request: UploadRequest) => Promise<TransferResponse>;
  /** Settles as `uploadFile` does. Only a complete 2xx response creates or replaces `path`. */
  downloadFile: (request: TransferRequest) => Promise<TransferResponse>;
}

/** Passes a file of the `FileStore` to another app, which sees the last segment of `path`. */
export interface FileSharing {
  /** Rejects when no installed app can display `mime`. */
  openFile: (path: string, mime: string) => Promise<void>;
  shareFile: (path: string, mime: string) => Promise<void>;
}
