import { openEventSocket } from '../../offline/eventSocket';
import { installFakeSocket } from '../support/fakeSocket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function openSocket() {
  const sockets = installFakeSocket();
  const callbacks = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const { close } = openEventSocket({ apiUrl: 'https://api.example.com', token: 'token', ...callbacks });
  return { sockets, close, ...callbacks };
}

test('the token travels in the first message, not in the address', () => {
  const [socket] = openSocket().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
});

test('an event is passed on', () => {
  const { sockets, onEvent } = openSocket();

  sockets[0].receive({ topic: 'stock', storeId: 'store-1' });

  expect(onEvent).toHaveBeenCalledWith({ topic: 'stock', storeId: 'store-1' });
});

test('a closed connection is opened again', () => {
  const { sockets } = openSocket();

  sockets[0].onclose();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('a minute of silence is a disconnect', () => {
  const { onDisconnect } = openSocket();

  jest.advanceTimersByTime(60_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('a heartbeat restarts the silence timeout', () => {
  const { sockets, onDisconnect } = openSocket();
  jest.advanceTimersByTime(50_000);

  sockets[0].receive({ topic: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('a message that is not an event is a disconnect', () => {
  const { sockets, onDisconnect } = openSocket();

  sockets[0].onmessage({ data: '<html>' });

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('close cancels a scheduled reconnect', () => {
  const { sockets, close } = openSocket();
  sockets[0].onclose();

  close();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
