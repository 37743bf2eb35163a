import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import type { ServiceDependencies } from '@/types/dependencies';

import { type ApiError, convertAxiosError } from './ApiError';
import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from './protocol';

export type ApiClient = AxiosInstance;

interface Authorization {
  token: string;
  /** Cancels the requests in flight when the sign-in ends. */
  signal?: AbortSignal;
  onError?: (error: ApiError) => void;
}

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_READ_RETRIES = 3;

/** Returns a client that rejects with `ApiError`. */
export function createApiClient(
  { apiUrl, httpAdapter }: Pick<ServiceDependencies, 'apiUrl' | 'httpAdapter'>,
  authorization?: Authorization,
): ApiClient {
  const client = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal: authorization?.signal,
    headers: {
      [PROTOCOL_VERSION_HEADER]: PROTOCOL_VERSION,
      ...(authorization && { Authorization: `Bearer ${authorization.token}` }),
    },
  });

  axiosRetry(client, {
    retries: MAX_READ_RETRIES,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
    retryCondition: ({ config, response }) =>
      config?.method === 'get' && !config.signal?.aborted && (!response || response.status >= 500),
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    // A retried request has already passed through this interceptor.
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    authorization?.onError?.(apiError);
    throw apiError;
  });

  return client;
}
