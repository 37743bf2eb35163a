import { ExponentialBackoff, type Websocket, WebsocketBuilder } from 'websocket-ts';

import type { RealtimeConnection, RealtimeOptions } from '@/types/sync';

const HEARTBEAT_INTERVAL_MS = 25_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_EXPONENT = 6;

export function connectRealtime({
  apiUrl,
  token,
  onEvent,
  onDisconnect,
}: RealtimeOptions): RealtimeConnection {
  let isOpen = false;
  let isAwaitingReply = false;
  let socket = openSocket();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  function openSocket(): Websocket {
    return new WebsocketBuilder(`${apiUrl.replace(/^http/, 'ws')}/realtime`)
      .withBackoff(new ExponentialBackoff(INITIAL_BACKOFF_MS, MAX_BACKOFF_EXPONENT))
      .onOpen((openedSocket) => {
        isOpen = true;
        isAwaitingReply = false;
        openedSocket.send(JSON.stringify({ token }));
      })
      .onMessage((_socket, message) => {
        isAwaitingReply = false;
        onEvent(JSON.parse(message.data));
      })
      .onClose((closedSocket) => {
        if (isOpen && !closedSocket.closedByUser) {
          isOpen = false;
          onDisconnect();
        }
      })
      .build();
  }

  function reconnect(): void {
    isOpen = false;
    socket.close();
    socket = openSocket();
  }

  /** A half-open socket reports no error, so an unanswered heartbeat replaces it. */
  function sendHeartbeat(): void {
    if (!isOpen) {
      return;
    }
    if (isAwaitingReply) {
      reconnect();
      onDisconnect();
      return;
    }
    isAwaitingReply = true;
    socket.send(JSON.stringify({ event: 'ping' }));
  }

  return {
    reconnect,
    close() {
      clearInterval(heartbeatTimer);
      socket.close();
    },
  };
}
