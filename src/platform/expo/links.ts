import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Links } from '@/platform';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const links: Links = {
  openUrl,
  openMap: (address) => openUrl(MAP_SEARCH_URL + encodeURIComponent(address)),
  openSms: (phoneNumber, body) =>
    openUrl(`sms:${phoneNumber}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(body)}`),
  openSettings,
};
