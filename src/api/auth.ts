import type { ApiClient } from './client';
import type { Transport } from './transport';
import type { Credentials, LoginResponse, PasswordChange, Tokens, User } from './types';

export function logIn(transport: Transport, credentials: Credentials): Promise<LoginResponse> {
  return transport.sendRequest({
    call: (http, init) => http.POST('/auth/login', { ...init, body: credentials }),
    expectedKey: 'accessToken',
  });
}

export async function refreshTokens(transport: Transport, refreshToken: string): Promise<Tokens> {
  const response = await transport.sendRequest<LoginResponse>({
    call: (http, init) => http.POST('/auth/refresh', { ...init, body: { refreshToken } }),
    expectedKey: 'accessToken',
  });
  return { accessToken: response.accessToken, refreshToken: response.refreshToken };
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

export async function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  await api.sendRequest({
    call: (http, init) => http.POST('/auth/password', { ...init, body }),
    expectedKey: null,
  });
}
