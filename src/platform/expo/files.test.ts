import { fetch } from 'expo/fetch';
import { File, Paths, UploadType } from 'expo-file-system';

import { files } from './files';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => globalThis.crypto.subtle.digest(algorithm, bytes),
  randomUUID: () => globalThis.crypto.randomUUID(),
}));

const PATH = 'user/order/file.txt';
const TRANSFER = {
  url: 'https://api.example.com/media',
  path: PATH,
  headers: { Authorization: 'Bearer token' },
};
const UPLOAD = {
  ...TRANSFER,
  mime: 'image/jpeg',
  fieldName: 'file',
  fields: { attachmentId: '1' },
};

afterEach(() => files.deleteDirectory('user'));

describe('local files', () => {
  it('imports a file into a directory that does not exist yet', async () => {
    const source = new File(Paths.cache, 'picked.txt');
    source.write('content');

    await files.importFile(source.uri, PATH);

    expect(await files.readText(PATH)).toBe('content');
  });

  it('keeps the existing file when an import fails', async () => {
    await files.writeFile(PATH, 'old');

    await expect(files.importFile(new File(Paths.cache, 'missing').uri, PATH)).rejects.toThrow();

    expect(await files.readText(PATH)).toBe('old');
  });

  it('replaces an existing file', async () => {
    await files.writeFile(PATH, 'old');

    await files.writeFile(PATH, 'new');

    expect(await files.readText(PATH)).toBe('new');
  });

  it('appends bytes in order', async () => {
    await files.appendFile(PATH, Uint8Array.of(1));
    await files.appendFile(PATH, Uint8Array.of(2));

    expect([...(await files.readBytes(PATH))]).toEqual([1, 2]);
  });

  it('computes the SHA-256 digest in hexadecimal', async () => {
    await files.writeFile(PATH, 'abc');

    expect(await files.computeSha256(PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(PATH)).resolves.toBeUndefined();
  });

  it('reports 0 bytes for a missing directory', async () => {
    expect(await files.getDirectorySizeBytes('user')).toBe(0);
  });

  it.each(['', '/user', 'user/../SQLite'])('refuses the path "%s"', async (path) => {
    await expect(files.deleteDirectory(path)).rejects.toThrow('must be relative');
  });
});

describe('uploadFile', () => {
  it('sends a multipart request with the fields and headers', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 200, body: '{}' });

    await files.uploadFile(UPLOAD);

    expect(upload.mock.calls[0]).toMatchObject([
      UPLOAD.url,
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: UPLOAD.fields,
        headers: UPLOAD.headers,
      },
    ]);
  });

  it('reports progress in bytes', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options.onProgress({ bytesSent: 10, totalBytes: 40 });
      return { status: 200, body: '{}' };
    });
    const onProgress = jest.fn();

    await files.uploadFile({ ...UPLOAD, onProgress });

    expect(onProgress).toHaveBeenCalledWith(10, 40);
  });
});

describe('downloadFile', () => {
  it('stores the body of a successful response', async () => {
    jest.mocked(fetch).mockResolvedValue(new Response('report'));

    await files.downloadFile(TRANSFER);

    expect(await files.readText(PATH)).toBe('report');
  });

  it('returns an error status and stores nothing', async () => {
    jest.mocked(fetch).mockResolvedValue(new Response('{}', { status: 401 }));

    expect((await files.downloadFile(TRANSFER)).status).toBe(401);
    expect(await files.hasFile(PATH)).toBe(false);
  });

  it('rejects and stores nothing when the body stalls until the timeout', async () => {
    jest.mocked(fetch).mockResolvedValue({ ok: true, arrayBuffer: () => new Promise(() => {}) });

    const download = files.downloadFile({ ...TRANSFER, signal: AbortSignal.timeout(5) });

    await expect(download).rejects.toThrow('aborted');
    expect(await files.hasFile(PATH)).toBe(false);
  });
});
