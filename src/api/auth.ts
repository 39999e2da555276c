import type { ApiClient } from './client';
import type { Transport } from './transport';
import type { Credentials, LoginResponse, Tokens, User } from './types';

export function logIn(transport: Transport, credentials: Credentials): Promise<LoginResponse> {
  return transport.sendRequest({
    call: (http, init) => http.POST('/auth/login', { ...init, body: credentials }),
    expectedKey: 'accessToken',
  });
}

export async function refreshTokens(transport: Transport, token: string): Promise<Tokens> {
  const { accessToken, refreshToken } = await transport.sendRequest({
    call: (http, init) => http.POST('/auth/refresh', { ...init, body: { refreshToken: token } }),
    expectedKey: 'accessToken',
  });
  return { accessToken, refreshToken };
}

export async function logOut(transport: Transport, { refreshToken }: Tokens): Promise<void> {
  await transport.sendRequest({
    call: (http, init) => http.POST('/auth/logout', { ...init, body: { refreshToken } }),
    expectedKey: null,
  });
}

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.sendRequest({
    call: (http, init) => http.GET('/auth/me', init),
    expectedKey: 'featureSelfInstall',
  });
}
