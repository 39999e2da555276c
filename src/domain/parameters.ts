/** In the order of sending: a wrong APN disconnects the tracker, so it goes last. */
export const PARAMETER_NAMES = [
  'reportingIntervalSeconds',
  'overspeedThresholdKmh',
  'apn',
] as const;

/** The limits of a number, or of the length of a text. */
export const PARAMETER_LIMITS = {
  reportingIntervalSeconds: { min: 5, max: 86_400 },
  overspeedThresholdKmh: { min: 10, max: 260 },
  apn: { min: 1, max: 32 },
};

// Tracker commands have no escaping, so ";" or ":" in an APN would set a second parameter.
const APN_PATTERN = /^[\w.-]+$/;

export type ParameterName = (typeof PARAMETER_NAMES)[number];

export type ParameterChange =
  | { parameter: 'reportingIntervalSeconds' | 'overspeedThresholdKmh'; value: number }
  | { parameter: 'apn'; value: string };

/** Returns null when `text` is not a valid value for `parameter`. */
export function parseParameter(parameter: ParameterName, text: string): ParameterChange | null {
  const { min, max } = PARAMETER_LIMITS[parameter];
  if (parameter === 'apn') {
    const value = text.trim();
    return APN_PATTERN.test(value) && value.length <= max ? { parameter, value } : null;
  }
  // A comma or a dot is refused, because "30,000" could mean 30 or 30000.
  const digits = text.replace(/\s/g, '');
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? { parameter, value } : null;
}
