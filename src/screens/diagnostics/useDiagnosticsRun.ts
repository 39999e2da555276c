import { useEffect, useRef, useState } from 'react';

import { usePhonePosition } from '@/hooks/usePhonePosition';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getLiveInputs } from '@/services/completion/signOff';
import { runDiagnostics } from '@/services/diagnostics/runDiagnostics';
import { type InputTestProgress, runInputTests } from '@/services/diagnostics/runInputTests';

import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

interface DiagnosticsRunner {
  isRunning: boolean;
  /** The input test that is waiting for the user, or that has just passed. */
  inputTest: InputTestProgress | null;
  error: Error | null;
  startRun: () => void;
  /** Skips the unfinished input tests, so that the run reports them as failed. */
  cancelInputTests: () => void;
}

/** One run is the template's input tests, followed by the other checks. */
export function useDiagnosticsRun({ detail, device }: DeviceSelection): DiagnosticsRunner {
  const { acquireWakeLock, playHaptic } = usePlatform();
  const getPhonePosition = usePhonePosition(!detail.isReadOnly);
  const controllerRef = useRef<AbortController | null>(null);
  const [inputTest, setInputTest] = useState<InputTestProgress | null>(null);

  const { data, error, isPending, mutate } = useServiceMutation(
    async (context, signal: AbortSignal) => {
      const link = { workOrderId: detail.order.id, deviceLinkId: device.deviceLinkId };
      const inputs = getLiveInputs(detail, device);
      await runInputTests(context, { ...link, inputs, signal, onProgress: setInputTest });
      return runDiagnostics(context, { ...link, phoneLocation: getPhonePosition() });
    },
  );
  // The previous result must not reappear between the new run's commit and the next read.
  const isUnread = data !== undefined && !detail.diagnosticRuns.some(({ id }) => id === data.id);
  const isRunning = isPending || isUnread;
  const observedCount = inputTest?.observedCount ?? 0;

  function cancelInputTests(): void {
    controllerRef.current?.abort();
    setInputTest(null);
  }

  function startRun(): void {
    controllerRef.current = new AbortController();
    setInputTest(null);
    mutate(controllerRef.current.signal, {
      onSettled: (run) => playHaptic(run?.passed ? 'success' : 'error'),
    });
  }

  useEffect(() => (): void => controllerRef.current?.abort(), []);
  useEffect(() => (isRunning ? acquireWakeLock() : undefined), [acquireWakeLock, isRunning]);
  useEffect(() => {
    if (observedCount > 0) playHaptic('selection');
  }, [observedCount, playHaptic]);

  return {
    isRunning,
    inputTest: isRunning && inputTest?.status !== 'failed' ? inputTest : null,
    error,
    startRun,
    cancelInputTests,
  };
}
