import { type AxiosAdapter, getAdapter } from 'axios';
import { WebSocket } from 'ws';

import { connectRealtime } from '@/services/api/realtime';

// Node 20 has no WebSocket client.
Object.assign(globalThis, { WebSocket });

const sendRequest = getAdapter('http');
const httpAdapter: AxiosAdapter = (config) => sendRequest({ ...config, proxy: false });

/** Real HTTP and WebSocket connections from Node, which ignore any proxy in the environment. */
export const nodeTransport = { httpAdapter, connectRealtime };
