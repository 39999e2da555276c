export const MAX_DOCUMENT_MEGABYTES = 25;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;

export type DocumentError = 'document_type' | 'document_size';

export function validateDocument(file: { mime: string; sizeBytes: number }): DocumentError | null {
  // SVG is markup that can carry scripts, and the server refuses it.
  const isImage = file.mime.startsWith('image/') && file.mime !== 'image/svg+xml';
  if (!isImage && file.mime !== 'application/pdf') return 'document_type';
  return file.sizeBytes > MAX_DOCUMENT_BYTES ? 'document_size' : null;
}
