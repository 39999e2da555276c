import type { ServiceContext } from '../context';

// "(0)" after a country code is a national prefix that must not be dialled.
const UNDIALLED_PATTERN = /(?<=\+\d+\s*)\(0\)|[^\d+]/g;

export function openDialer({ platform }: ServiceContext, phoneNumber: string): Promise<void> {
  return platform.links.openUrl(`tel:${phoneNumber.replace(UNDIALLED_PATTERN, '')}`);
}

export function openMap({ platform }: ServiceContext, address: string): Promise<void> {
  return platform.links.openMap(address);
}
