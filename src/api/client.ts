import { refreshTokens } from './auth';
import { ApiError, getErrorStatus } from './errors';
import type { ApiRequest, Transport } from './transport';
import type { Tokens } from './types';

export interface TokenStore {
  /** Null once the session has expired or ended. */
  getTokens: () => Tokens | null;
  /** `getTokens` must return the new tokens only after they are stored. */
  saveTokens: (tokens: Tokens | null) => Promise<void>;
}

export interface ApiClient {
  baseUrl: string;
  /** Sends `request` as the signed-in user. After a 401 it refreshes the tokens and retries once. */
  sendRequest: <Data>(request: ApiRequest<Data>) => Promise<Data>;
}

export function createApiClient(transport: Transport, tokenStore: TokenStore): ApiClient {
  let activeRefresh: Promise<void> | null = null;

  function requireTokens(): Tokens {
    const tokens = tokenStore.getTokens();
    if (!tokens) throw new ApiError('session_expired', 'The session has no valid refresh token');
    return tokens;
  }

  async function rotateTokens(tokens: Tokens): Promise<void> {
    const successor = await refreshTokens(transport, tokens.refreshToken).catch((error) => {
      if (getErrorStatus(error) === 401) return null;
      throw error;
    });
    // A late response must not undo a sign-out or a newer sign-in.
    if (tokenStore.getTokens() === tokens) await tokenStore.saveTokens(successor);
  }

  async function sendRequest<Data>(request: ApiRequest<Data>): Promise<Data> {
    const tokens = requireTokens();
    try {
      return await transport.sendRequest(request, tokens.accessToken);
    } catch (error) {
      if (getErrorStatus(error) !== 401) throw error;
    }
    if (tokenStore.getTokens() === tokens) {
      activeRefresh ??= rotateTokens(tokens).finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
    }
    return transport.sendRequest(request, requireTokens().accessToken);
  }

  return { baseUrl: transport.baseUrl, sendRequest };
}
