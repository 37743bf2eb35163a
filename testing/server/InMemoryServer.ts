import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { DATABASE_EPOCH_HEADER } from '@/services/api/protocol';
import type { RemoteTables } from '@/types/records';
import type { RealtimeConnection, RealtimeEvent, RealtimeOptions } from '@/types/sync';
import { createEmitter } from '@/utils/emitter';

import { ADMIN_ID, AGENCY_ID, buildMember, COLLEAGUE_ID } from '../factories';
import { RecordStore } from './RecordStore';

export interface FakeRequest {
  /** Such as "POST /changes". */
  route: string;
  /** The token is the member's id. */
  memberId: string;
  headers: InternalAxiosRequestConfig['headers'];
  params: InternalAxiosRequestConfig['params'];
  body: InternalAxiosRequestConfig['data'];
}

/** A null status is a network error, or a timeout with `isTimeout`. */
export interface FakeResponse {
  status: number | null;
  isTimeout?: boolean;
  data?: unknown;
}

type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { code, detail: code } };
}

/** Ends on abort, as a real request does. react-query polls a pending mutation until it settles. */
function waitForResponse(
  response: ReturnType<RouteHandler>,
  signal: InternalAxiosRequestConfig['signal'],
): Promise<FakeResponse> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => resolve({ status: null });
    signal?.addEventListener?.('abort', handleAbort);
    Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener?.('abort', handleAbort));
  });
}

/** One agency with two members, behind an axios adapter and a fake socket. */
export class InMemoryServer {
  readonly store = new RecordStore();
  readonly realtime = createEmitter<RealtimeEvent>();
  readonly requests: FakeRequest[] = [];
  isReachable = true;

  /** Tests add or replace handlers. */
  readonly routes: Record<string, RouteHandler> = {
    'POST /auth/login': ({ body }) => {
      const member = this.store.listRecords('members').find(({ email }) => email === body.email);
      return member ? { status: 200, data: { token: member.id } } : buildErrorResponse(401, 'invalid_credentials');
    },
    'POST /auth/logout': () => ({ status: 204 }),
    'PUT /me/push-token': () => ({ status: 204 }),
    'GET /me': ({ memberId }) => ({ status: 200, data: this.buildIdentity(memberId) }),
    'GET /sync': ({ params }) => ({ status: 200, data: this.store.readPage(params?.since) }),
    'POST /changes': ({ body, headers, memberId }) => {
      const epoch = headers[DATABASE_EPOCH_HEADER];
      if (epoch && epoch !== this.store.databaseEpoch) {
        return buildErrorResponse(412, 'database_restored');
      }
      const results = this.store.processChanges(body.changes, memberId, body.device_id);
      return { status: results.some(({ status }) => status === 'conflict') ? 409 : 200, data: { results } };
    },
  };

  constructor(tables: RemoteTables = {}) {
    this.store.putTables({
      members: [
        buildMember({ id: ADMIN_ID, role: 'admin' }),
        buildMember({ id: COLLEAGUE_ID, display_name: 'Megan Cole', email: 'megan@example.com' }),
      ],
    });
    this.store.putTables(tables);
    this.store.recordChanges.subscribe((change) => this.realtime.emit({ event: 'record:changed', ...change }));
  }

  buildIdentity(memberId: string) {
    const [member] = this.store.listRecords('members').filter(({ id }) => id === memberId);
    return {
      account: { id: member.id, email: member.email, display_name: member.display_name },
      member,
      agency: {
        id: AGENCY_ID,
        name: 'Test Lettings',
        invite_code: member.role === 'admin' ? 'K7MP4X' : null,
        created_at: member.created_at,
      },
    };
  }

  /** Replaces the next call of `route`. `handler` may still call the normal handler. */
  interceptOnce(route: string, handler: (request: FakeRequest, handleNormally: RouteHandler) => ReturnType<RouteHandler>): void {
    const normalHandler = this.routes[route];
    this.routes[route] = (request) => {
      this.routes[route] = normalHandler;
      return handler(request, normalHandler);
    };
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { status, isTimeout, data = null }: FakeResponse = this.isReachable ? await this.handleRequest(config) : { status: null };
    if (status === null) {
      throw new AxiosError('No response', isTimeout ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK, config);
    }
    const response = { status, statusText: '', headers: {}, data: JSON.stringify(data), config };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  readonly connectRealtime = ({ onEvent }: RealtimeOptions): RealtimeConnection => ({
    reconnect: () => this.isReachable && onEvent({ event: 'ready' }),
    close: this.realtime.subscribe((event) => this.isReachable && onEvent(event)),
  });

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      memberId: String(config.headers.Authorization).replace('Bearer ', ''),
      headers: config.headers,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const response = this.routes[request.route]?.(request) ?? buildErrorResponse(404, 'not_found');
    return waitForResponse(response, config.signal);
  }
}
