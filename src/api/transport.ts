import createClient, { type Client } from 'openapi-fetch';

import type { Clock } from '@/domain/clock';
import type { Fetch } from '@/platform';

import { ApiError } from './errors';
import type { paths } from './schema';
import type { ErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

interface CallResult<Data> {
  response: { status: number };
  data?: Data;
  error?: unknown;
}

export interface ApiRequest<Data> {
  /** Runs again after a token refresh. It must pass `init` on. */
  call: (
    http: Client<paths>,
    init: { headers: Record<string, string>; signal: AbortSignal },
    restartTimeout: () => void,
  ) => Promise<CallResult<Data>>;
  /** Distinguishes the API's response from a captive portal's. Null if it has no body. */
  expectedKey: NoInfer<keyof Data> | null;
  /** Covers the response body too. */
  timeoutMs?: number;
  /** Aborts the request if it fires while that is running. */
  signal?: AbortSignal;
}

export interface Transport {
  baseUrl: string;
  /** Rejects only with `ApiError`. */
  sendRequest: <Data>(request: ApiRequest<Data>, accessToken?: string) => Promise<Data>;
  abortRequests: () => void;
}

function hasKey(body: unknown, key: PropertyKey): boolean {
  return typeof body === 'object' && body !== null && key in body;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return hasKey(body, 'code') && hasKey(body, 'message');
}

function readResult<Data>(result: CallResult<Data>, expectedKey: keyof Data | null): Data {
  const { data, error: body } = result;
  const { status } = result.response;
  if (status >= 200 && status < 300 && (expectedKey === null || hasKey(data, expectedKey))) {
    return data as Data;
  }
  if (isErrorBody(body)) throw new ApiError(body.code, body.message, { status, body });
  throw new ApiError('unreachable', `The response with status ${status} is not the API's JSON`);
}

export function createTransport(baseUrl: string, fetch: Fetch, clock: Clock): Transport {
  const http = createClient<paths>({ baseUrl, fetch });
  const controllers = new Set<AbortController>();

  async function sendRequest<Data>(request: ApiRequest<Data>, accessToken?: string): Promise<Data> {
    const { call, expectedKey, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const headers: Record<string, string> = {};
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;

    const controller = new AbortController();
    const { signal } = controller;
    const abortRequest = (): void => controller.abort();
    let cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
    function restartTimeout(): void {
      cancelTimeout();
      cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
    }

    controllers.add(controller);
    request.signal?.addEventListener('abort', abortRequest);
    try {
      // Rejecting here keeps a native request that ignores its signal from blocking a queue.
      const result = await new Promise<CallResult<Data>>((resolve, reject) => {
        signal.addEventListener('abort', () =>
          reject(new Error(`Aborted, timeoutMs ${timeoutMs}`)),
        );
        call(http, { headers, signal }, restartTimeout).then(resolve, reject);
      });
      return readResult(result, expectedKey);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('unreachable', String(error));
    } finally {
      cancelTimeout();
      controllers.delete(controller);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    baseUrl,
    sendRequest,
    abortRequests: () => controllers.forEach((controller) => controller.abort()),
  };
}
