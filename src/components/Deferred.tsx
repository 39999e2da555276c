import { type ReactNode, useDeferredValue } from 'react';

/**
 * Updates `children` after the rest of the screen, in a render that the next input can interrupt.
 * Until then they keep their old props, callbacks included, so a controlled input must stay outside.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
