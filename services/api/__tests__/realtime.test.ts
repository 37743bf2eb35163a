import { connectRealtime } from '../realtime';

let sockets;

class FakeWebSocket extends EventTarget {
  OPEN = 1;
  readyState = 0;
  sentMessages = [];

  constructor(url) {
    super();
    this.url = url;
    sockets.push(this);
  }

  send(message) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.readyState = 3;
    this.dispatchEvent(new Event('close'));
  }

  emitOpen() {
    this.readyState = this.OPEN;
    this.dispatchEvent(new Event('open'));
  }

  emitMessage(message) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
});
afterEach(() => jest.useRealTimers());

function openConnection() {
  const [onEvent, onDisconnect] = [jest.fn(), jest.fn()];
  const connection = connectRealtime({
    apiUrl: 'https://api.example.com',
    token: 'secret',
    onEvent,
    onDisconnect,
  });
  sockets[0].emitOpen();
  return { connection, onEvent, onDisconnect };
}

describe('connectRealtime', () => {
  it('sends the token as the first message, and not in the URL', () => {
    openConnection();

    expect(sockets[0].url).toBe('wss://api.example.com/realtime');
    expect(sockets[0].sentMessages).toEqual([{ token: 'secret' }]);
  });

  it('passes on each event', () => {
    const { onEvent } = openConnection();

    sockets[0].emitMessage({ event: 'ready' });

    expect(onEvent.mock.calls).toEqual([[{ event: 'ready' }]]);
  });

  it('reconnects and authenticates again after the socket closes', () => {
    openConnection();

    sockets[0].close();
    jest.advanceTimersByTime(1_000);
    sockets[1].emitOpen();

    expect(sockets[1].sentMessages).toEqual([{ token: 'secret' }]);
  });

  it('reports one disconnection however many attempts then fail', () => {
    const { onDisconnect } = openConnection();

    sockets[0].close();
    jest.advanceTimersByTime(1_000);
    sockets[1].close();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('keeps a socket that answers its heartbeat', () => {
    openConnection();

    jest.advanceTimersByTime(25_000);
    sockets[0].emitMessage({ event: 'pong' });
    jest.advanceTimersByTime(25_000);

    expect(sockets.map((socket) => socket.sentMessages)).toEqual([
      [{ token: 'secret' }, { event: 'ping' }, { event: 'ping' }],
    ]);
  });

  it('replaces a half-open socket that does not answer its heartbeat', () => {
    const { onDisconnect } = openConnection();

    jest.advanceTimersByTime(50_000);

    expect(sockets.map((socket) => socket.readyState)).toEqual([3, 0]);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('leaves one socket after reconnect', () => {
    const { connection } = openConnection();

    connection.reconnect();
    jest.advanceTimersByTime(60_000);

    expect(sockets.map((socket) => socket.readyState)).toEqual([3, 0]);
  });

  it('leaves no timer after close, even while a retry is due', () => {
    const { connection } = openConnection();
    sockets[0].close();

    connection.close();

    expect(jest.getTimerCount()).toBe(0);
  });
});
