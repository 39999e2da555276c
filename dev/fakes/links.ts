import type { Links } from '@/platform';

import { useIsPanelOpen } from '../toolbar/panelState';

export const links: Links = {
  openUrl: async (url) => window.alert(`A phone would open ${url}`),
  openMap: async (address) => window.alert(`A phone would open its map at ${address}`),
  openSms: async (phoneNumber, body) =>
    window.alert(`A phone would open an SMS to ${phoneNumber}:\n${body}`),
  // The toolbar holds the browser's permission switches.
  openSettings: async () => useIsPanelOpen.setState(true),
};
