import ruleCases from '../../rule-cases.json';
import { isFirmwareSufficient } from './firmware';

test.each(ruleCases.firmware)(
  'judges $firmware against minimum $minimum as $expected',
  ({ firmware, minimum, expected }) => {
    expect(isFirmwareSufficient(firmware, minimum)).toBe(expected);
  },
);
