import { isFirmwareSufficient } from './firmware';
import ruleCases from '../../rule-cases.json';

test.each(ruleCases.firmware)(
  'judges $firmware against minimum $minimum as $expected',
  ({ firmware, minimum, expected }) => {
    expect(isFirmwareSufficient(firmware, minimum)).toBe(expected);
  },
);
