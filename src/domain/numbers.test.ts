import { parseNumberInput } from './numbers';
import ruleCases from '../../rule-cases.json';

test.each(ruleCases.numbers)('parses "$input" as $expected', ({ input, expected }) => {
  expect(parseNumberInput(input)).toBe(expected);
});
