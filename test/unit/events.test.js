import { subscribeToEvents } from '../../src/api/events';

let sockets;
let onUnauthorized;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  onUnauthorized = jest.fn();
  const openSocket = url => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  unsubscribe = subscribeToEvents({
    server: { baseUrl: 'https://trials.example.org', openSocket },
    accessToken: 'secret-token',
    onReady: jest.fn(),
    onInvalidate: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized,
  });
});

afterEach(() => jest.useRealTimers());

test('sends the token in the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://trials.example.org/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret-token"}');
});

test('replaces a socket that has stopped receiving pings', () => {
  jest.advanceTimersByTime(61000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect with a refused token', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(120000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after unsubscribing', () => {
  sockets[0].onclose({ code: 1012 });
  unsubscribe();
  jest.advanceTimersByTime(120000);

  expect(sockets).toHaveLength(1);
});
