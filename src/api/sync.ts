import type { ApiClient } from './client';
import { ApiError } from './errors';
import type { PullPage, PushErrorBody, PushRequest, PushResponse, PushResult } from './types';

const PULL_TIMEOUT_MS = 45_000;

/** The server applies items in order, and `failure` describes the one at which it stopped. */
export interface PushOutcome {
  results: PushResult[];
  failure: PushErrorBody | null;
}

export function pullPage(
  api: ApiClient,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<PullPage> {
  return api.sendRequest({
    call: (http, init) => http.GET('/sync/pull', { ...init, params: { query: { since: cursor } } }),
    expectedKey: 'epoch',
    timeoutMs: PULL_TIMEOUT_MS,
    signal,
  });
}

/** Rejects when the request fails as a whole, which says nothing about any of its items. */
export async function pushItems(api: ApiClient, body: PushRequest): Promise<PushOutcome> {
  try {
    const { results } = await api.sendRequest<PushResponse>({
      call: (http, init) => http.POST('/sync/push', { ...init, body }),
      expectedKey: 'results',
    });
    return { results, failure: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const failure = error.response?.body as PushErrorBody | undefined;
    if (!failure?.failedItemId) throw error;
    return { results: failure.results, failure };
  }
}
