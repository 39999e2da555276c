export const MIN_SERIAL_LENGTH = 4;
export const MAX_SERIAL_LENGTH = 30;
export const MAX_PLATE_LENGTH = 20;
export const VIN_LENGTH = 17;

// Phone keyboards and text recognition produce typographic dashes as well as the ASCII hyphen.
const SEPARATOR_PATTERN = /[\s./\-\u2010-\u2015\u2212]/g;
const ASCII_PATTERN = /^[ -~]*$/;
const ALPHANUMERIC_PATTERN = /^[A-Z0-9]*$/;
const VIN_CHARACTER_PATTERN = /^[A-HJ-NPR-Z0-9]*$/;

export type SerialError = 'serial_characters' | 'serial_length';
export type PlateError = 'plate_required' | 'plate_length';

/** Returns the form in which IMEIs, serials, plates and VINs are compared. */
export function normalizeIdentifier(text: string): string {
  // On Hermes, `normalize` calls into the platform, which is slow for every record of a first sync.
  const normalizedText = ASCII_PATTERN.test(text) ? text : text.normalize('NFKC');
  return normalizedText.toUpperCase().replace(SEPARATOR_PATTERN, '');
}

export function validateSerial(text: string): SerialError | null {
  const serial = normalizeIdentifier(text);
  if (!ALPHANUMERIC_PATTERN.test(serial)) return 'serial_characters';
  if (serial.length < MIN_SERIAL_LENGTH || serial.length > MAX_SERIAL_LENGTH)
    return 'serial_length';
  return null;
}

/** The ninth character is a check digit only in North America, so it is not verified. */
export function isStandardVin(text: string): boolean {
  const vin = normalizeIdentifier(text);
  return vin.length === VIN_LENGTH && VIN_CHARACTER_PATTERN.test(vin);
}

export function formatPlate(text: string): string {
  return text.trim().toUpperCase();
}

export function validatePlate(text: string): PlateError | null {
  if (normalizeIdentifier(text) === '') return 'plate_required';
  return formatPlate(text).length > MAX_PLATE_LENGTH ? 'plate_length' : null;
}
