import type { NetworkMonitor } from '@/platform';

export const network: NetworkMonitor = {
  getIsOnline: async () => navigator.onLine,
  addListener: (listener) => {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
