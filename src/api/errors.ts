import type { ErrorBody } from './types';

interface ErrorResponse {
  status: number;
  body: ErrorBody;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /**
   * The API's code, `session_expired`, or `unreachable`, which covers a network error, a timeout
   * and a body that is not the API's JSON.
   */
  readonly code: string;
  /** Null unless the API itself answered. */
  readonly response: ErrorResponse | null;

  constructor(code: string, message: string, response: ErrorResponse | null = null) {
    super(message);
    this.code = code;
    this.response = response;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unexpected';
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof ApiError && error.response ? error.response.status : null;
}
