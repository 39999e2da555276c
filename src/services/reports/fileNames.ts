// A file system limits a name to 255 bytes, and one character takes up to four.
const MAX_PART_CHARACTER_COUNT = 40;

/** Keeps letters and digits of any script, so the result holds no separator or reserved character. */
function sanitizeNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_PART_CHARACTER_COUNT).join('');
}

/** The extension comes from `mime`, because a user's file name can end in anything. */
export function buildFileName(parts: readonly (string | null)[], mime: string): string {
  const stem = parts
    .map((part) => sanitizeNamePart(part ?? ''))
    .filter(Boolean)
    .join('_');
  return `${stem}.${sanitizeNamePart(mime.slice(mime.indexOf('/') + 1))}`;
}
