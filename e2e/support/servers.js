// The processes that Playwright starts, in this order, and stops after the run.
const {
  API_PORT,
  API_URL,
  APP_URL,
  HOST,
  MAIL_DIRECTORY,
  SERVER_ENV,
  SMTP_PORT,
} = require('./environment');

const POETRY_RUN = 'poetry -C server run';

const WEB_SERVERS = [
  { name: 'app', command: 'node e2e/support/serveApp.js', url: APP_URL, timeout: 600_000 },
  {
    name: 'smtp',
    command: `${POETRY_RUN} aiosmtpd -n -l ${HOST}:${SMTP_PORT} -c aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
    port: SMTP_PORT,
    env: SERVER_ENV,
  },
  {
    name: 'api',
    command: [
      `${POETRY_RUN} python manage.py delete_e2e_data`,
      `${POETRY_RUN} python manage.py prepare_database`,
      `${POETRY_RUN} daphne -v 0 -b ${HOST} -p ${API_PORT} config.asgi:application`,
    ].join(' && '),
    url: `${API_URL}/health`,
    env: SERVER_ENV,
    timeout: 180_000,
  },
  {
    name: 'worker',
    command: `${POETRY_RUN} celery -A config worker --pool solo --without-mingle --without-gossip`,
    // The worker prints its banner, which ends with the queues, just before it consumes them.
    wait: { stdout: /\[queues\]/ },
    env: { ...SERVER_ENV, PYTHONWARNINGS: "ignore:You're running the worker with superuser" },
  },
];

module.exports = { WEB_SERVERS };
