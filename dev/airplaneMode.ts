import type { NetworkMonitor, PlatformServices } from '@/platform';

import { useDevControls } from './devControls';

function isAirplaneModeOn(): boolean {
  return useDevControls.getState().isAirplaneModeOn;
}

/** Rejects if airplane mode is on, or is turned on before `sendRequest` settles. */
async function guardRequest<Result>(
  callerSignal: AbortSignal | null | undefined,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const error = new TypeError('Network request failed: airplane mode is on');
  if (isAirplaneModeOn()) throw error;
  const controller = new AbortController();
  const unsubscribe = useDevControls.subscribe(() => {
    if (isAirplaneModeOn()) controller.abort(error);
  });
  const signals = callerSignal ? [controller.signal, callerSignal] : [controller.signal];
  return sendRequest(AbortSignal.any(signals)).finally(unsubscribe);
}

function wrapNetworkMonitor(network: NetworkMonitor): NetworkMonitor {
  return {
    getIsOnline: async () => !isAirplaneModeOn() && (await network.getIsOnline()),
    addListener: (listener) => {
      const removeListener = network.addListener((isOnline) => {
        if (!isAirplaneModeOn()) listener(isOnline);
      });
      const unsubscribe = useDevControls.subscribe((controls, previousControls) => {
        if (controls.isAirplaneModeOn === previousControls.isAirplaneModeOn) return;
        void network.getIsOnline().then((isConnected) => {
          if (isConnected) listener(!controls.isAirplaneModeOn);
        });
      });
      return () => {
        removeListener();
        unsubscribe();
      };
    },
  };
}

export function addAirplaneMode(platform: PlatformServices): PlatformServices {
  const { fetch, files, network } = platform;
  return {
    ...platform,
    network: wrapNetworkMonitor(network),
    fetch: (input, init) => {
      const callerSignal = init?.signal ?? (typeof input === 'string' ? null : input.signal);
      return guardRequest(callerSignal, (signal) => fetch(input, { ...init, signal }));
    },
    files: {
      ...files,
      uploadFile: (request) =>
        guardRequest(request.signal, (signal) => files.uploadFile({ ...request, signal })),
      downloadFile: (request) =>
        guardRequest(request.signal, (signal) => files.downloadFile({ ...request, signal })),
    },
  };
}
