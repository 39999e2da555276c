import type { ServiceContext } from '../context';

// A file system limits a name to 255 bytes, and one character takes up to four.
const MAX_FILE_NAME_LENGTH = 60;

/** Other apps see the last segment, so it keeps the file's name, reduced to safe characters. */
export function getAttachmentPath(
  { mediaDirectory }: Pick<ServiceContext, 'mediaDirectory'>,
  { id, fileName }: { id: string; fileName: string },
): string {
  const characters = [...fileName.replace(/[^\p{L}\p{N}.-]/gu, '_')];
  const safeName = characters.slice(-MAX_FILE_NAME_LENGTH).join('').replace(/^\.+/, '_');
  return `${mediaDirectory}/attachments/${id}/${safeName}`;
}
