import { pollInputTest, postInputTest } from '@/api/diagnostics';
import type { InputName, InputTest, InputTestResponse } from '@/api/types';
import { getClockOffsetMs } from '@/domain/clock';

import { type DeviceLinkReference, pushDeviceLink } from '../commands/deviceLink';
import type { ServiceContext } from '../context';

export interface InputTestProgress extends InputTest {
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

interface InputTestsInput extends DeviceLinkReference {
  inputs: readonly InputName[];
  /** Ends the wait for the current test and skips the remaining ones. */
  signal: AbortSignal;
  /** Receives each response for a test that needs the user. */
  onProgress: (progress: InputTestProgress) => void;
}

async function followInputTest(
  { api, clock }: ServiceContext,
  { test, serverTime }: InputTestResponse,
  { signal, onProgress }: InputTestsInput,
): Promise<void> {
  const clockOffsetMs = getClockOffsetMs(serverTime, clock.now());
  const cancellation = new Promise<null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
  });
  let latestTest: InputTest | undefined = test;
  while (latestTest && !signal.aborted) {
    onProgress({ ...latestTest, clockOffsetMs });
    if (latestTest.status !== 'running') return;
    const poll: Promise<InputTestResponse> = pollInputTest(api, latestTest);
    latestTest = (await Promise.race([poll, cancellation]))?.test;
  }
}

/** Resolves whatever the outcomes are: the server keeps them, and the next run reports them. */
export async function runInputTests(
  context: ServiceContext,
  options: InputTestsInput,
): Promise<void> {
  const { workOrderId, inputs, signal } = options;
  const deviceId = await pushDeviceLink(context, options);
  for (const input of inputs) {
    if (signal.aborted) return;
    const request = { id: context.platform.createUuid(), workOrderId, deviceId, input };
    const response = await postInputTest(context.api, request);
    // A test fails at its start only if the tracker is unreachable, and then so would the others.
    if (response.test.status === 'failed') return;
    if (response.test.status === 'running') await followInputTest(context, response, options);
  }
}
