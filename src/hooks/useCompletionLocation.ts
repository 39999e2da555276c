import { useCallback, useEffect, useRef, useState } from 'react';

import type { Position, PositionOptions, PositionResult } from '@/platform';

import { usePlatform } from './usePlatform';

const LOCATION_TIMEOUT_MS = 10_000;

type LocationState = PositionResult | { status: 'locating' | 'undetermined' };

export interface CompletionLocation {
  state: LocationState;
  requestPosition: () => Promise<PositionResult>;
  /** Waits for the running request, or makes the first one. Null means no location. */
  resolvePosition: () => Promise<Position | null>;
}

/**
 * Locates the phone while the customer signs, and again in the foreground, since the phone may have
 * moved or gained the permission. The system prompt appears only after a tap.
 */
export function useCompletionLocation(): CompletionLocation {
  const { getPosition, lifecycle, locationPermission } = usePlatform();
  const [state, setState] = useState<LocationState>({ status: 'locating' });
  const latestRequest = useRef<Promise<PositionResult> | null>(null);

  const requestPosition = useCallback(
    async (options?: PositionOptions) => {
      const request = getPosition(LOCATION_TIMEOUT_MS, options);
      latestRequest.current = request;
      setState({ status: 'locating' });
      const result = await request;
      if (latestRequest.current === request) setState(result);
      return result;
    },
    [getPosition],
  );

  useEffect(() => {
    // On Android each system dialog ends with a foreground event, so a prompt here would loop.
    async function locateWithoutPrompt(): Promise<void> {
      const status = await locationPermission.getStatus();
      if (status !== 'undetermined') await requestPosition({ mayPrompt: false });
      else if (latestRequest.current === null) setState({ status: 'undetermined' });
    }
    void locateWithoutPrompt();
    return lifecycle.addListener((isForeground) => {
      if (isForeground) void locateWithoutPrompt();
    });
  }, [lifecycle, locationPermission, requestPosition]);

  async function resolvePosition(): Promise<Position | null> {
    const result = await (latestRequest.current ?? requestPosition());
    return result.status === 'located' ? result.position : null;
  }

  return { state, requestPosition, resolvePosition };
}
