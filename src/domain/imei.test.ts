import { assert, property, stringMatching } from 'fast-check';

import { formatImei, validateImei } from './imei';
import ruleCases from '../../rule-cases.json';

test.each(ruleCases.imeis)('validates IMEI "$input" as $expected', ({ input, expected }) => {
  expect(validateImei(input)).toBe(expected);
});

test('accepts exactly one check digit for any 14 digits', () => {
  assert(
    property(stringMatching(/^[0-9]{14}$/), (prefix) => {
      const validDigits = [...'0123456789'].filter((digit) => !validateImei(prefix + digit));
      expect(validDigits).toHaveLength(1);
    }),
  );
});

test('groups an IMEI for display', () => {
  expect(formatImei('352093086418273')).toBe('35 209308 641827 3');
});
