import { AppState } from 'react-native';

import type { AppLifecycle } from '@/platform';

export const lifecycle: AppLifecycle = {
  addListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS the app is inactive, but still visible, behind a system prompt.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
