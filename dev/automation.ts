import { i18n } from '@/i18n';

import { useDevControls } from './devControls';

/** Lets a browser script change the language and the toolbar's controls behind an open sheet. */
export function exposeAutomation(): void {
  Object.assign(globalThis, {
    automation: {
      setLanguage: (language: string): void => void i18n.changeLanguage(language),
      setControls: useDevControls.setState,
    },
  });
}
