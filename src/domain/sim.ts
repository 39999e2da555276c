import { normalizeIdentifier } from './identifiers';

export const MIN_ICCID_LENGTH = 18;
export const MAX_ICCID_LENGTH = 22;

const ICCID_PATTERN = new RegExp(`^\\d{${MIN_ICCID_LENGTH},${MAX_ICCID_LENGTH}}$`);
const PHONE_NUMBER_PATTERN = /^\+?\d{5,15}$/;
// "(0)" after a country code is a national prefix that must not be dialled.
const BRACKET_PATTERN = /(?<=^\+\d+)\(0\)|[()]/g;

export type SimError = 'sim_phone_number' | 'sim_iccid';

export function normalizeSimPhoneNumber(text: string): string {
  return normalizeIdentifier(text).replace(BRACKET_PATTERN, '');
}

/** Some cards print the filler F after an odd number of digits. */
export function normalizeIccid(text: string): string {
  return normalizeIdentifier(text).replace(/(?<=\d)F$/, '');
}

/** Blank text is valid, because the number is optional. */
export function validateSimPhoneNumber(text: string): SimError | null {
  const phoneNumber = normalizeSimPhoneNumber(text);
  return phoneNumber === '' || PHONE_NUMBER_PATTERN.test(phoneNumber) ? null : 'sim_phone_number';
}

/** Blank text is valid, because the ICCID is optional. */
export function validateIccid(text: string): SimError | null {
  const iccid = normalizeIccid(text);
  return iccid === '' || ICCID_PATTERN.test(iccid) ? null : 'sim_iccid';
}
