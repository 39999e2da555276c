import type { ServerErrorCode } from './types';

/** `unreachable` covers a network error, a timeout, and a body that is not the API's JSON. */
export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'session_expired';

interface ErrorResponse {
  status: number;
  body: object;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null unless the API itself answered. */
  readonly response: ErrorResponse | null;

  constructor(code: ApiErrorCode, message: string, response: ErrorResponse | null = null) {
    super(message);
    this.code = code;
    this.response = response;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | 'unexpected' {
  return error instanceof ApiError ? error.code : 'unexpected';
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof ApiError && error.response ? error.response.status : null;
}
