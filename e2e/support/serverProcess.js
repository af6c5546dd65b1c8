// Server processes that a test starts, kills and measures itself.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { HOST, ROOT_DIRECTORY, SERVER_ENV } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;

/** Runs `commandLine` in the server's environment. `output` collects what it prints. */
export function startServerProcess(commandLine, env = {}) {
  // Poetry replaces itself with the command, so `pid` is the command's. `detached` gives it a
  // process group, through which its children are killed with it.
  const child = spawn('poetry', ['-C', 'server', 'run', ...commandLine.split(' ')], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...SERVER_ENV, PYTHONUNBUFFERED: '1', ...env },
    detached: true,
  });
  const exitPromise = once(child, 'exit');
  const serverProcess = {
    output: '',

    async kill() {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
      await exitPromise;
    },

    getUsage() {
      const options = { encoding: 'utf8' };
      const row = execFileSync('ps', ['-o', 'rss=,time=', '-p', child.pid], options);
      const [residentKilobytes, cpuTime] = row.trim().split(/\s+/);
      return {
        memoryMb: residentKilobytes / 1024,
        cpuSeconds: cpuTime.split(':').reduce((total, part) => total * 60 + Number(part), 0),
      };
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (serverProcess.output += chunk));
  }
  return serverProcess;
}

export function startDaphne(port, env) {
  return startServerProcess(`daphne -v 0 -b ${HOST} -p ${port} config.asgi:application`, env);
}

export function waitUntilHealthy(port) {
  return expect(async () => {
    const response = await fetch(`http://${HOST}:${port}/health`);
    expect(await response.json()).toEqual({ database: 'ok', redis: 'ok' });
  }).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [250] });
}
