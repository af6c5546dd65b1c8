import { configureApiClient } from './client';
import { openSocket } from './socket';
import { FakeSocket } from '../../test/FakeSocket';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '../config/timing';

let socket;

beforeEach(() => {
  jest.useFakeTimers();
  configureApiClient({
    baseUrl: 'https://api.test',
    getToken: () => 'secret',
    onReachabilityChange: () => {},
  });
  openSocket('/ws/profile', { onFrame: () => {} });
  socket = FakeSocket.findByPath('/ws/profile');
  socket.emitOpen();
});

afterEach(() => jest.clearAllTimers());

test('the token travels as a subprotocol, not in the URL', () => {
  expect(socket).toMatchObject({
    url: 'wss://api.test/ws/profile',
    protocols: ['bearer', 'secret'],
  });
});

test('an unanswered heartbeat reconnects', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS);

  expect(socket.reconnect).toHaveBeenCalledTimes(1);
});

test('an answered heartbeat keeps the connection', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  socket.emitFrame('pong', {});

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(socket.reconnect).not.toHaveBeenCalled();
});
