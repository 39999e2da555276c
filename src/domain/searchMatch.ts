import { normalizeIdentifier } from './identifiers';

interface MatchParts {
  before: string;
  match: string;
  after: string;
}

/** Finds the normalised `searchKey` in an ASCII identifier that can contain separators. */
export function splitAtMatch(text: string, searchKey: string): MatchParts {
  const keyIndex = normalizeIdentifier(text).indexOf(searchKey);
  if (searchKey === '' || keyIndex === -1) return { before: text, match: '', after: '' };

  const textIndexes = [...text].flatMap((character, index) =>
    normalizeIdentifier(character) === '' ? [] : [index],
  );
  const start = textIndexes[keyIndex];
  const end = textIndexes[keyIndex + searchKey.length] ?? text.length;
  return { before: text.slice(0, start), match: text.slice(start, end), after: text.slice(end) };
}
