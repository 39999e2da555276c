import {
  formatPlate,
  isStandardVin,
  normalizeIdentifier,
  validatePlate,
  validateSerial,
} from './identifiers';
import ruleCases from '../../rule-cases.json';

test.each(ruleCases.identifiers)('normalises "$input" to $expected', ({ input, expected }) => {
  expect(normalizeIdentifier(input)).toBe(expected);
});

test.each(ruleCases.serials)('validates serial "$input" as $expected', ({ input, expected }) => {
  expect(validateSerial(input)).toBe(expected);
});

test.each([
  ['wf0xxxttg-xkr12345', true],
  ['WF0XXXTTGXKR1234', false],
  ['WFOXXXTTGXKR12345', false],
])('judges whether VIN %s is standard: %s', (vin, expected) => {
  expect(isStandardVin(vin)).toBe(expected);
});

test('keeps the separators of a plate and converts it to upper case', () => {
  expect(formatPlate(' ab-123 cd ')).toBe('AB-123 CD');
});

test.each([
  ['а123вс', null],
  [' - ', 'plate_required'],
  ['A'.repeat(21), 'plate_length'],
])('validates plate "%s" as %s', (plate, expected) => {
  expect(validatePlate(plate)).toBe(expected);
});
