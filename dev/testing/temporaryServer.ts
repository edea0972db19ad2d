import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Starts the real server on a free port, with a temporary PostgreSQL database. */
export async function startTemporaryServer() {
  const child = spawn('npm', ['run', 'dev:temporary', '--prefix', SERVER_DIRECTORY], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');

  async function stopServer() {
    // npm forwards the signal, and the server drops its database before it exits.
    child.kill('SIGTERM');
    child.stdout.resume();
    await closed;
  }

  for await (const line of createInterface(child.stdout)) {
    const baseUrl = /http:\/\/\S+/.exec(line)?.[0];
    if (baseUrl) return { baseUrl, stopServer };
  }
  throw new Error('The temporary server exited before it printed its address');
}
