import { AxiosError } from 'axios';

import { ADMIN_ID } from '@/testing/factories';
import { buildErrorResponse, InMemoryServer } from '@/testing/server/InMemoryServer';

import { createApiClient } from '../client';

const API_URL = 'https://api.example.com';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createClient(response, authorization = {}) {
  const server = new InMemoryServer();
  server.routes['GET /example'] =
    server.routes['POST /example'] =
    server.routes['DELETE /example'] =
      () => response;
  const api = createApiClient(
    { apiUrl: API_URL, httpAdapter: server.httpAdapter },
    { token: ADMIN_ID, ...authorization },
  );
  return { server, api };
}

/** Returns the response or the error, after any retry delays. */
async function settleRequest(request) {
  const outcome = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

describe('createApiClient', () => {
  it('sends the token and the protocol version', async () => {
    const { server, api } = createClient({ status: 200 });

    await api.get('/example');

    expect(server.requests[0].headers.toJSON()).toMatchObject({
      Authorization: `Bearer ${ADMIN_ID}`,
      'Fanlight-Protocol-Version': '1',
    });
  });

  it.each([
    ['get', null, 4],
    ['get', 503, 4],
    ['get', 404, 1],
    ['post', null, 1],
    ['post', 503, 1],
    ['delete', null, 1],
  ])('sends a %s that fails with status=%s %i times', async (method, status, expectedCount) => {
    const { server, api } = createClient({ status });

    await settleRequest(api.request({ method, url: '/example' }));

    expect(server.requests).toHaveLength(expectedCount);
  });

  it('returns the response of a retry that succeeds', async () => {
    const { server, api } = createClient({ status: 200, data: { value: 1 } });
    server.interceptOnce('GET /example', () => ({ status: null }));

    expect((await settleRequest(api.get('/example'))).data).toEqual({ value: 1 });
  });

  it('gives each attempt of a timed-out read 15 seconds', async () => {
    const httpAdapter = jest.fn((config) =>
      Promise.reject(new AxiosError('Timeout', 'ECONNABORTED', config)),
    );

    const error = await settleRequest(
      createApiClient({ apiUrl: API_URL, httpAdapter }).get('/example'),
    );

    expect(error).toMatchObject({ code: 'timeout', status: null });
    expect(httpAdapter.mock.calls.map(([config]) => config.timeout)).toEqual([
      15_000, 15_000, 15_000, 15_000,
    ]);
  });

  it.each([
    ['last_admin', buildErrorResponse(409, 'last_admin')],
    ['server_error', { status: 502, data: '<html>Bad gateway</html>' }],
    ['network_error', { status: null }],
  ])('rejects with code=%s, and without the token or the body', async (code, response) => {
    const { api } = createClient(response);

    const error = await settleRequest(api.post('/example', { password: 'secret' }));

    expect({ ...error }).toEqual({ name: 'ApiError', code, status: response.status });
  });

  it('reports the failure of a retried request once', async () => {
    const onError = jest.fn();
    const { api } = createClient({ status: 503 }, { onError });

    await settleRequest(api.get('/example'));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('sends nothing once its signal is aborted', async () => {
    const { server, api } = createClient({ status: 200 }, { signal: AbortSignal.abort() });

    await settleRequest(api.get('/example'));

    expect(server.requests).toEqual([]);
  });
});
