import { getAttachmentPath } from './attachmentPath';

test.each([
  ['Schéma 1.pdf', 'Schéma_1.pdf'],
  ['../../secret.pdf', '__.._secret.pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(56)}.pdf`],
])('stores file name %# as one short path segment', (fileName, expected) => {
  const path = getAttachmentPath({ mediaDirectory: 'media' }, { id: 'id', fileName });

  expect(path).toBe(`media/attachments/id/${expected}`);
});
