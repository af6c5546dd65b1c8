import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

// The SDK starts intervals at import and in `init`, and `close` leaves them running. Real ones would
// keep the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.test/1';
const FAILED_REQUEST = {
  method: 'DELETE',
  url: '/matches/3f2b8c1e-9d4a-4b7e-8a21-5c6d7e8f9a0b/racks/last?client_id=abc',
  status: 500,
  code: 'server_error',
};

const fetchMock = jest.fn();

beforeEach(() => {
  // In a development bundle, the SDK would ask Metro to symbolicate each stack.
  jest.replaceProperty(global, '__DEV__', false);
  global.fetch = fetchMock.mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(async () => {
  await Sentry.close();
  jest.restoreAllMocks();
});

async function listSentBodies() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => body);
}

test('nothing is sent without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('Failure'));

  expect(await listSentBodies()).toEqual([]);
});

test('a report holds no name, address, score or token from any source', async () => {
  const secret = 'Priya Shah priya@example.com 3–2 secret-token';
  const reporter = createCrashReporter(DSN);

  Sentry.withScope((scope) => {
    scope.addBreadcrumb({ message: secret }).setUser({ username: secret });
    scope.setExtra('match', secret).setContext('device', { name: secret, model: 'Pixel 9' });
    reporter.reportError(new Error(secret));
  });

  const [body] = await listSentBodies();
  expect(body).toMatch(/"stacktrace".*Pixel 9/);
  expect(body).not.toMatch(/Priya|example\.com|3–2|secret-token/);
});

test('a TypeError keeps its message', async () => {
  createCrashReporter(DSN).reportError(new TypeError('undefined is not a function'));

  expect(await listSentBodies()).toEqual([expect.stringContaining('is not a function')]);
});

test('a failed request is named by its route, without ids or its query', async () => {
  createCrashReporter(DSN).reportFailedRequest(FAILED_REQUEST);

  expect(await listSentBodies()).toEqual([
    expect.stringContaining('"DELETE /matches/:id/racks/last failed: 500 (server_error)"'),
  ]);
});

test('a repeated failure is sent once', async () => {
  const reporter = createCrashReporter(DSN);

  [500, 409, 500].forEach((status) => reporter.reportFailedRequest({ ...FAILED_REQUEST, status }));

  expect(await listSentBodies()).toHaveLength(2);
});

test('an unreachable Sentry raises no error', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  createCrashReporter(DSN).reportError(new Error('Failure'));

  await expect(listSentBodies()).resolves.toHaveLength(1);
});
