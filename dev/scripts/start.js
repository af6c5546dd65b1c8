// Prepares the development database, then runs the API, the Celery worker with beat, and Expo.
const { spawnSync } = require('node:child_process');

const { concurrently } = require('concurrently');

const apiPort = process.env.API_PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  EXPO_PUBLIC_API_PORT: apiPort,
  PYTHONUNBUFFERED: '1',
};

function runManagementCommand(name) {
  const command = `poetry -C server run python manage.py ${name}`;
  const { status } = spawnSync(command, { env, shell: true, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

runManagementCommand('prepare_database');
runManagementCommand('seed');

const { result } = concurrently(
  [
    {
      name: 'api',
      // Phones on the local network connect too, so the API listens on every interface.
      command: `poetry -C server run daphne -v 0 -b 0.0.0.0 -p ${apiPort} config.asgi:application`,
      env,
    },
    {
      name: 'worker',
      command: 'poetry -C server run celery --quiet -A config worker --beat --pool solo',
      env,
    },
    // Expo prints its QR code and reads its keyboard shortcuts only when it has the terminal.
    { name: 'app', command: `expo start dev --go --port ${expoPort}`, env, raw: true },
  ],
  {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['blue', 'magenta'],
    successCondition: 'first',
  },
);
result.catch(() => {
  process.exitCode = 1;
});
