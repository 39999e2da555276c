import type { AppLifecycle } from '@/platform';
import { expoPlatform } from '@/platform/expo';

import { useIsPanelOpen } from '../toolbar/panelState';

/** The panel replaces the system's Settings, so closing it counts as a return to the foreground. */
export const lifecycle: AppLifecycle = {
  addListener: (listener) => {
    const removeListener = expoPlatform.lifecycle.addListener(listener);
    const unsubscribe = useIsPanelOpen.subscribe((isOpen) => {
      if (!isOpen) listener(true);
    });
    return () => {
      removeListener();
      unsubscribe();
    };
  },
};
