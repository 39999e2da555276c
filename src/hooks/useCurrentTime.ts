import { useEffect, useReducer } from 'react';

import { useServiceContext } from './useServiceContext';

/** Returns the phone's time, and renders the component again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const { clock } = useServiceContext();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(incrementTickCount, intervalMs), [clock, intervalMs, tickCount]);
  return clock.now();
}
