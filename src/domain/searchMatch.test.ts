import { splitAtMatch } from './searchMatch';

const TEXT = '35 209308 641827 3';

test.each([
  ['4182', { before: '35 209308 6', match: '4182', after: '7 3' }],
  ['8273', { before: '35 209308 641', match: '827 3', after: '' }],
  ['3520', { before: '', match: '35 20', after: '9308 641827 3' }],
  ['9999', { before: TEXT, match: '', after: '' }],
  ['', { before: TEXT, match: '', after: '' }],
])('splits a formatted IMEI at "%s"', (searchKey, expected) => {
  expect(splitAtMatch(TEXT, searchKey)).toEqual(expected);
});
