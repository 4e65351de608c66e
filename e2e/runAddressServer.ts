import {expect} from '@playwright/test';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {serverPort} from '../playwright.config';

export const SERVER_START_TIMEOUT_MS = 120_000;

/** Runs the Django development server for the duration of `runTest`. */
export async function runAddressServer(runTest: () => Promise<void>) {
  // Its own process group lets one signal reach npm, Django's reloader and the server.
  const server = spawn('npm', ['run', '--silent', 'dev:server'], {
    env: {...process.env, RHUMB_SERVER_PORT: serverPort},
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  const exit = once(server, 'exit');

  async function getServerStatus() {
    if (server.exitCode !== null) {
      return 'exited';
    }
    return fetch(`http://127.0.0.1:${serverPort}/address?lat=0&lon=0`).then(
      () => 'listening',
      () => 'starting',
    );
  }

  try {
    await expect
      .poll(getServerStatus, {timeout: SERVER_START_TIMEOUT_MS})
      .not.toBe('starting');
    expect(server.exitCode, 'exit code of `npm run dev:server`').toBeNull();
    await runTest();
  } finally {
    if (server.pid && server.exitCode === null) {
      process.kill(-server.pid);
    }
    await exit;
  }
}
