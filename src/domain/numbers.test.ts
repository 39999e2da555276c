import ruleCases from '../../rule-cases.json';
import { parseNumberInput } from './numbers';

test.each(ruleCases.numbers)('parses "$input" as $expected', ({ input, expected }) => {
  expect(parseNumberInput(input)).toBe(expected);
});
