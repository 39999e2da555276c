import { parseParameter } from './parameters';

test.each([
  ['reportingIntervalSeconds', '5', 5],
  ['reportingIntervalSeconds', '86 400', 86_400],
  ['overspeedThresholdKmh', '260', 260],
  ['apn', ' m2m.example ', 'm2m.example'],
])('accepts %s "%s"', (parameter, text, value) => {
  expect(parseParameter(parameter, text)).toEqual({ parameter, value });
});

test.each([
  ['reportingIntervalSeconds', '4'],
  ['reportingIntervalSeconds', '30.5'],
  ['reportingIntervalSeconds', '30,000'],
  ['overspeedThresholdKmh', '261'],
  ['overspeedThresholdKmh', 'fast'],
  ['apn', 'm2m;2004:other'],
  ['apn', 'a'.repeat(33)],
])('rejects %s "%s"', (parameter, text) => {
  expect(parseParameter(parameter, text)).toBeNull();
});
