import type { AxiosError } from 'axios';

import type { ApiSchemas } from '@/types/records';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed request. Unlike an `AxiosError`, it holds neither the token nor the request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** The server's error code, or `network_error`, `timeout` or `server_error`. */
    readonly code: string,
    /** Null if no response arrived. */
    readonly status: number | null,
  ) {
    super(`Request failed with code=${code}, status=${status}`);
  }
}

export function convertAxiosError(
  error: AxiosError<Partial<ApiSchemas['ErrorBody']> | null>,
): ApiError {
  if (error.response) {
    return new ApiError(error.response.data?.code ?? 'server_error', error.response.status);
  }
  return new ApiError(TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network_error', null);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasStatus(error: unknown, statuses: readonly number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
