import fc from 'fast-check';

import { buildFileName } from './fileNames';

test('keeps letters of any script', () => {
  expect(buildFileName(['WO-1', 'А 123 ВС'], 'application/pdf')).toBe('WO-1_А-123-ВС.pdf');
});

test('removes path separators and dots', () => {
  expect(buildFileName(['01', '../..\\etc/passwd'], 'image/png')).toBe('01_etc-passwd.png');
});

test('omits a null or empty part', () => {
  expect(buildFileName(['FirstFix', null, '***'], 'application/zip')).toBe('FirstFix.zip');
});

test('stays within 255 bytes for a long name of 4-byte letters', () => {
  const fileName = buildFileName(['01', '𠮷'.repeat(255)], 'application/pdf');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('never contains a character that a file system reserves', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(buildFileName(['01', text], 'image/jpeg')).not.toMatch(/[\p{C}/\\:*?"<>|]/u);
    }),
  );
});
