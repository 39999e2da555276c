import { fetch } from 'expo/fetch';

import { rejectOnAbort } from './rejectOnAbort';

/**
 * Resolves only when the whole body has arrived. On Android, reading the body of an expo/fetch
 * response never settles if the connection drops after the headers, even when the signal aborts.
 */
export async function fetchText(input: Request | string, init?: RequestInit): Promise<Response> {
  const signal = init?.signal ?? (typeof input === 'string' ? null : input.signal);
  const response = await fetch(input, init);
  const body = await rejectOnAbort(response.text(), signal);
  return new Response(body || null, { status: response.status, headers: response.headers });
}
