import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY, SERVER_ENV } from './environment';

/** Runs `manage.py` against the test run's databases, and returns its standard output. */
export async function runManagementCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'python', 'manage.py', ...commandArguments],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...SERVER_ENV }, maxBuffer: Infinity },
  );
  return stdout;
}
