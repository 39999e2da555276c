import { isStandardVin, normalizeIdentifier, validateSerial, VIN_LENGTH } from './identifiers';
import { validateImei } from './imei';
import { normalizeIccid } from './sim';

export type IdentifierKind = 'imei' | 'serial' | 'vin' | 'iccid';

const IMEI_PREFIX_PATTERN = /IMEI(?:[12]\b)?/g;
const DIGIT_SEPARATOR_PATTERN = /[ \-\u2010-\u2015]+/g;
// The first alternative consumes a whole ICCID, so that none of its digit groups can start an IMEI.
const ICCID_OR_IMEI_PATTERN = /(?<!\d)89(?: ?\d){16,20}(?!\d)|\b\d(?: ?\d){14}\b/g;
const GROUPED_ICCID_PATTERN = /(?<!\d)89(?: ?\d){16,20}(?!\d)/g;
const ICCID_PATTERN = /^89\d{16,20}F?$/;
const PREFIXED_SERIAL_PATTERN = /\b(?:S\/N|SN|SERIAL(?: N(?:O|UMBER))?)[ .:#=]+([A-Z\d./-]+)/g;
const TOKEN_PATTERN = /[A-Z\d./-]+/g;

function findImeis(text: string): string[] {
  const numbers = text
    .replace(IMEI_PREFIX_PATTERN, ':')
    .replaceAll('O', '0')
    .replace(DIGIT_SEPARATOR_PATTERN, ' ')
    .match(ICCID_OR_IMEI_PATTERN);
  return (numbers ?? []).map(normalizeIdentifier).filter((imei) => validateImei(imei) === null);
}

function findIccids(text: string): string[] {
  const numbers = text.replace(DIGIT_SEPARATOR_PATTERN, ' ').match(GROUPED_ICCID_PATTERN);
  return (numbers ?? []).map(normalizeIccid);
}

/** Requiring a digit excludes the label's ordinary words. */
function findTokens(text: string): string[] {
  const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
  return tokens.filter((token) => /\d/.test(token)).map(normalizeIdentifier);
}

function isValidSerial(serial: string): boolean {
  return validateSerial(serial) === null;
}

function findSerials(text: string): string[] {
  const prefixedSerials = [...text.matchAll(PREFIXED_SERIAL_PATTERN)]
    .map(([, serial = '']) => normalizeIdentifier(serial))
    .filter(isValidSerial);
  if (prefixedSerials.length > 0) return prefixedSerials;
  return findTokens(text)
    .filter(isValidSerial)
    .filter((token) => validateImei(token) !== null && !ICCID_PATTERN.test(token));
}

/** A VIN has no I, O or Q. The barcode of an imported vehicle adds a leading I. */
function correctVin(token: string): string {
  const vin = token.length === VIN_LENGTH + 1 ? token.replace(/^I/, '') : token;
  return vin.replace(/[OQ]/g, '0').replaceAll('I', '1');
}

function findVins(text: string): string[] {
  return findTokens(text).map(correctVin).filter(isStandardVin);
}

const FINDERS = { imei: findImeis, serial: findSerials, vin: findVins, iccid: findIccids };

/** Returns the distinct normalised identifiers in barcode contents or lines of recognised text. */
export function findIdentifiers(kind: IdentifierKind, lines: readonly string[]): string[] {
  const text = lines.join('\n').normalize('NFKC').toUpperCase();
  return [...new Set(FINDERS[kind](text))];
}
