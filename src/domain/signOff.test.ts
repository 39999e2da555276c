import { parseIgnitionVolts } from './signOff';
import ruleCases from '../../rule-cases.json';

test.each(ruleCases.ignitionReadings)(
  '$keyOffVolts V off and $keyOnVolts V on',
  ({ isValid, ...reading }) => {
    const values = Object.entries(reading).map(([name, volts]) =>
      parseIgnitionVolts(name, String(volts)),
    );

    expect(!values.includes(null)).toBe(isValid);
  },
);

test('an empty field is not 0 V', () => {
  expect(parseIgnitionVolts('keyOffVolts', '')).toBeNull();
});
