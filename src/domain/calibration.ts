export const MAX_FUEL_POINT_COUNT = 50;
const MAX_POINT_VALUE = 1_000_000;
const MIN_POINT_DELTA = 1e-6;
export const MAX_TEMPERATURE_OFFSET = 10;
/** A larger offset usually means that the probe or the thermometer has not settled. */
export const TEMPERATURE_TOLERANCE = 1;

// The first two tenths of a cylindrical tank differ by 1.6, and a portion counted twice by 2.
const MAX_SLOPE_RATIO = 1.75;

const SENSOR_KINDS = {
  temperature_1: 'temperature',
  temperature_2: 'temperature',
  fuel_level_1: 'fuel',
  fuel_level_2: 'fuel',
} as const;

export type CalibratedSensor = keyof typeof SENSOR_KINDS;
export type SensorKind = (typeof SENSOR_KINDS)[CalibratedSensor];

export type CalibrationError =
  | 'calibration_value_range'
  | 'calibration_offset'
  | 'calibration_point_limit'
  | 'calibration_raw_order'
  | 'calibration_reference_order';

export interface CalibrationPoint {
  rawValue: number;
  /** Litres or degrees Celsius. */
  referenceValue: number;
}

export function isCalibratedSensor(name: string): name is CalibratedSensor {
  return Object.hasOwn(SENSOR_KINDS, name);
}

export function getSensorKind(sensor: CalibratedSensor): SensorKind {
  return SENSOR_KINDS[sensor];
}

/** A tank's volume is interpolated, which needs two points. */
export function hasEnoughPoints(
  sensor: CalibratedSensor,
  points: readonly CalibrationPoint[],
): boolean {
  return points.length >= (getSensorKind(sensor) === 'fuel' ? 2 : 1);
}

export function getTemperatureOffset({ rawValue, referenceValue }: CalibrationPoint): number {
  return Math.round((referenceValue - rawValue) * 100) / 100;
}

/** Returns the table with `point`: a probe has a single one, and a tank's are sorted by volume. */
export function insertPoint(
  sensor: CalibratedSensor,
  points: readonly CalibrationPoint[],
  point: CalibrationPoint,
): CalibrationPoint[] {
  if (getSensorKind(sensor) === 'temperature') return [point];
  return [...points, point].sort((first, second) => first.referenceValue - second.referenceValue);
}

/** Returns the difference between each point and its predecessor. */
function getDeltas(points: readonly CalibrationPoint[]): CalibrationPoint[] {
  return points.flatMap(({ rawValue, referenceValue }, index) => {
    const previous = points[index - 1];
    if (!previous) return [];
    return {
      rawValue: rawValue - previous.rawValue,
      referenceValue: referenceValue - previous.referenceValue,
    };
  });
}

export function validatePoints(
  sensor: CalibratedSensor,
  points: readonly CalibrationPoint[],
): CalibrationError | null {
  const isTemperature = getSensorKind(sensor) === 'temperature';
  const minValue = isTemperature ? -MAX_POINT_VALUE : 0;
  const values = points.flatMap((point) => [point.rawValue, point.referenceValue]);
  if (values.some((value) => value < minValue || value > MAX_POINT_VALUE)) {
    return 'calibration_value_range';
  }
  if (isTemperature) {
    const offsets = points.map(getTemperatureOffset).map(Math.abs);
    return offsets.some((offset) => offset > MAX_TEMPERATURE_OFFSET) ? 'calibration_offset' : null;
  }
  if (points.length > MAX_FUEL_POINT_COUNT) return 'calibration_point_limit';
  const deltas = getDeltas(points);
  if (deltas.some((delta) => delta.referenceValue < MIN_POINT_DELTA))
    return 'calibration_reference_order';
  return deltas.some((delta) => delta.rawValue < MIN_POINT_DELTA) ? 'calibration_raw_order' : null;
}

/** Returns each point that ends a segment much steeper or flatter than the previous segment. */
export function findSlopeChanges(points: readonly CalibrationPoint[]): CalibrationPoint[] {
  const slopes = getDeltas(points).map((delta) => delta.rawValue / delta.referenceValue);
  return points.slice(2).filter((_point, index) => {
    const adjacentSlopes = slopes.slice(index, index + 2);
    return Math.max(...adjacentSlopes) / Math.min(...adjacentSlopes) > MAX_SLOPE_RATIO;
  });
}

/** A table starts empty and repeats its last portion. Null while the portion is unknown. */
export function predictNextVolume(points: readonly CalibrationPoint[]): number | null {
  const lastPoint = points.at(-1);
  const lastDelta = getDeltas(points).at(-1);
  if (!lastPoint) return 0;
  return lastDelta ? lastPoint.referenceValue + lastDelta.referenceValue : null;
}
