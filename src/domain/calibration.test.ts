import {
  findSlopeChanges,
  insertPoint,
  MAX_FUEL_POINT_COUNT,
  predictNextVolume,
  validatePoints,
} from './calibration';

/** Takes raw values keyed by litres. */
function buildPoints(rawValues) {
  return Object.entries(rawValues).map(([litres, rawValue]) => ({
    referenceValue: Number(litres),
    rawValue,
  }));
}

test.each([
  ['a higher row', { referenceValue: 30, rawValue: 400 }, null],
  ['a row between two others', { referenceValue: 10, rawValue: 200 }, null],
  ['a repeated raw value', { referenceValue: 30, rawValue: 300 }, 'calibration_raw_order'],
  ['a raw value above the next', { referenceValue: 10, rawValue: 350 }, 'calibration_raw_order'],
  ['a repeated volume', { referenceValue: 20, rawValue: 400 }, 'calibration_reference_order'],
  ['a negative volume', { referenceValue: -5, rawValue: 50 }, 'calibration_value_range'],
  ['an oversized raw value', { referenceValue: 30, rawValue: 2e6 }, 'calibration_value_range'],
])('validates a fuel table with %s', (_name, point, expected) => {
  const points = insertPoint('fuel_level_1', buildPoints({ 0: 100, 20: 300 }), point);

  expect(validatePoints('fuel_level_1', points)).toBe(expected);
});

test('rejects a fuel table with too many rows', () => {
  const points = buildPoints([...Array(MAX_FUEL_POINT_COUNT + 1).keys()]);

  expect(validatePoints('fuel_level_1', points)).toBe('calibration_point_limit');
});

test.each([
  [{ rawValue: -16.1, referenceValue: -6.1 }, null],
  [{ rawValue: -18, referenceValue: 18 }, 'calibration_offset'],
])('validates the temperature point %j', (point, expected) => {
  expect(validatePoints('temperature_1', [point])).toBe(expected);
});

test('replaces the point of a temperature probe', () => {
  const point = { rawValue: 4.2, referenceValue: 4 };

  expect(insertPoint('temperature_1', buildPoints({ 3: 3.5 }), point)).toEqual([point]);
});

test.each([
  ['a cylindrical tank', { 0: 0, 10: 156, 20: 254, 30: 340 }, []],
  ['an uncounted portion', { 0: 0, 10: 100, 20: 200, 30: 400 }, [30]],
  ['a mistyped volume', { 0: 0, 10: 100, 200: 200 }, [200]],
])('finds the slope changes of %s', (_name, rawValues, expectedVolumes) => {
  const points = findSlopeChanges(buildPoints(rawValues));

  expect(points.map((point) => point.referenceValue)).toEqual(expectedVolumes);
});

test.each([
  [{}, 0],
  [{ 0: 50 }, null],
  [{ 0: 50, 20: 250, 45: 500 }, 70],
])('predicts the volume that follows %j', (rawValues, expected) => {
  expect(predictNextVolume(buildPoints(rawValues))).toBe(expected);
});
