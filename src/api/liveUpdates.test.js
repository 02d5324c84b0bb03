import { createLiveUpdates } from './liveUpdates';

function connectLiveUpdates() {
  const sockets = [];
  const controller = new AbortController();
  const listeners = {
    onConnect: jest.fn(),
    onChange: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  createLiveUpdates({
    apiUrl: 'https://aislemark.test',
    sessionToken: 'token',
    signal: controller.signal,
    isOnline: () => true,
    createWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    ...listeners,
  }).connect();
  return { sockets, controller, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is sent in the first message, not in the URL', () => {
  const [socket] = connectLiveUpdates().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://aislemark.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"sessionToken":"token"}');
});

test('a connection is reported once the server is ready', () => {
  const { sockets, onConnect } = connectLiveUpdates();

  sockets[0].onmessage({ data: '{"type":"ready"}' });

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('a closed socket reconnects', () => {
  const { sockets } = connectLiveUpdates();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(2);
});

test('phones return gradually after a restart of the server', () => {
  const phones = Array.from({ length: 500 }, connectLiveUpdates);
  const countReconnected = () =>
    phones.filter(({ sockets }) => sockets.length === 2).length;

  phones.forEach(({ sockets }) => sockets[0].onclose({ code: 1012 }));

  jest.advanceTimersByTime(5000);
  expect(countReconnected()).toBeLessThan(250);
  jest.advanceTimersByTime(3000);
  expect(countReconnected()).toBe(500);
});

test('a socket without heartbeats is replaced', () => {
  const { sockets } = connectLiveUpdates();

  jest.advanceTimersByTime(62_000);

  expect(sockets).toHaveLength(2);
});

test('close code 4401 ends the session', () => {
  const { sockets, onUnauthorized } = connectLiveUpdates();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('an abort cancels the reconnection', () => {
  const { sockets, controller } = connectLiveUpdates();
  sockets[0].onclose({ code: 1006 });

  controller.abort();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
