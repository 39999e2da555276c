import { normalizeIdentifier } from './identifiers';

export const IMEI_LENGTH = 15;

export type ImeiError = 'imei_characters' | 'imei_length' | 'imei_check_digit';

function hasValidLuhnChecksum(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0;
}

export function validateImei(text: string): ImeiError | null {
  const imei = normalizeIdentifier(text);
  if (!/^\d*$/.test(imei)) return 'imei_characters';
  if (imei.length !== IMEI_LENGTH) return 'imei_length';
  return hasValidLuhnChecksum(imei) ? null : 'imei_check_digit';
}

/** Groups the digits as device labels print them: `35 209308 641827 3`. */
export function formatImei(imei: string): string {
  return imei.replace(/^(\d{2})(\d{6})(\d{6})(\d)$/, '$1 $2 $3 $4');
}
