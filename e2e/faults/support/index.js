import { TcpProxy } from './TcpProxy';
import { test as baseTest, expect } from '../../support';
import { API_PORT, HOST, SERVER_ENV } from '../../support/environment';
import { startDaphne, startServerProcess, waitUntilHealthy } from '../../support/serverProcess';

export { expect };

/** The ways in which a proxy fails, as names of `TcpProxy` methods. */
export const FAILURE_MODES = ['refuse', 'hang'];

// This scheduler keeps its state in memory instead of a file.
const BEAT_COMMAND = 'celery -A config beat --scheduler celery.beat:Scheduler';
const POSTGRESQL_SOCKET_PATH = '/var/run/postgresql/.s.PGSQL.5432';

/** Returns a proxy on `port` for the server at `serverUrl`, and the URL that goes through it. */
function createProxy({ serverUrl, port, defaultPort }) {
  const url = new URL(serverUrl);
  const target = url.hostname
    ? { host: url.hostname, port: Number(url.port || defaultPort) }
    : { path: POSTGRESQL_SOCKET_PATH };
  url.host = `${HOST}:${port}`;
  return [new TcpProxy(port, target), url];
}

export const test = baseTest.extend({
  /**
   * The test's own servers: `daphne`, and `postgresql` and `redis`, which are proxies that every
   * process connects through. Celery runs only after `startWorker()` and `startBeat()`.
   */
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires this pattern.
    async ({}, provide, testInfo) => {
      const [postgresql, databaseUrl] = createProxy({
        serverUrl: SERVER_ENV.DATABASE_URL,
        port: API_PORT + 20,
        defaultPort: 5432,
      });
      const [redis, redisUrl] = createProxy({
        serverUrl: SERVER_ENV.REDIS_URL,
        port: API_PORT + 21,
        defaultPort: 6379,
      });
      // `hangAfter` reads the statements.
      databaseUrl.searchParams.set('sslmode', 'disable');
      const env = {
        DJANGO_SETTINGS_MODULE: 'testing.fault_settings',
        DATABASE_URL: databaseUrl.href,
        REDIS_URL: redisUrl.href,
        EMAIL_URL: 'dummymail://',
      };

      const processes = [];
      const trackProcess = (serverProcess) => {
        processes.push(serverProcess);
        return serverProcess;
      };
      const servers = {
        postgresql,
        redis,
        async startDaphne() {
          servers.daphne = trackProcess(startDaphne(API_PORT, env));
          await waitUntilHealthy(API_PORT);
        },
        startWorker: () => trackProcess(startServerProcess('celery -A config worker -c 1', env)),
        startBeat: () => trackProcess(startServerProcess(BEAT_COMMAND, env)),
      };

      try {
        await Promise.all([postgresql.forward(), redis.forward()]);
        await servers.startDaphne();
        await provide(servers);
      } finally {
        await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
        await Promise.all([postgresql.refuse(), redis.refuse()]);
      }

      const output = processes.map((serverProcess) => serverProcess.output).join('\n');
      if (testInfo.status !== 'passed') console.error(output);
      expect(output).not.toMatch(
        /Exception inside application|took too long|Internal Server Error/,
      );
    },
    { auto: true },
  ],
});
