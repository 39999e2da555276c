import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity, for a memoized child. It calls the latest `callback`. */
export function useLatestCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
