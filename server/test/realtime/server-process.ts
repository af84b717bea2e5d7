import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { server } from '../support/test-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the production entry point as a child process on the test database. */
export async function startServerProcess() {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: server.databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: server.url,
      // Required by the configuration. No test that uses this process sends an email.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'tadasa@example.com',
    },
  });
  const exit = once(childProcess, 'exit');
  async function stopProcess(signal: NodeJS.Signals) {
    childProcess.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  for await (const line of createInterface(childProcess.stdout)) {
    const { msg, url } = JSON.parse(line);
    if (msg === 'server started') return { url, stopProcess };
  }
  throw new Error('The server process exited before logging "server started"');
}
