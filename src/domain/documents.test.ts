import { MAX_DOCUMENT_BYTES, validateDocument } from './documents';

test.each([
  ['application/pdf', MAX_DOCUMENT_BYTES, null],
  ['image/png', 1000, null],
  ['application/pdf', MAX_DOCUMENT_BYTES + 1, 'document_size'],
  ['application/zip', 1000, 'document_type'],
  ['image/svg+xml', 1000, 'document_type'],
])('validates %s of %d bytes as %s', (mime, sizeBytes, expected) => {
  expect(validateDocument({ mime, sizeBytes })).toBe(expected);
});
