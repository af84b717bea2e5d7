import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { startSmtpServer } from './smtp-server.js';
import { server } from './test-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Identifies the child processes' connections in pg_stat_activity. */
export const APPLICATION_NAME_PREFIX = 'tadasa-test-';
const DISCONNECT_TIMEOUT_MS = 20_000;

async function isDisconnected(applicationName: string) {
  const sql = 'SELECT FROM pg_stat_activity WHERE application_name = $1';
  return (await server.pool.query(sql, [applicationName])).rowCount === 0;
}

/** Runs the production entry point as a child process on the test database. */
export async function startServerProcess(environment: object = {}) {
  const applicationName = APPLICATION_NAME_PREFIX + randomUUID();
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: server.databaseUrl,
      DATABASE_POOL_SIZE: '4',
      PGAPPNAME: applicationName,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: server.url,
      SMTP_URL: await startSmtpServer(),
      MAIL_FROM: 'tadasa@example.com',
      ...server.provider.environment,
      ...environment,
    },
  });
  const exit = once(childProcess, 'exit');
  async function stopProcess(signal: NodeJS.Signals) {
    childProcess.kill(signal);
    const [exitCode] = await exit;
    // PostgreSQL finishes a killed client's statement, which could deadlock with clearDatabase.
    await vi.waitUntil(() => isDisconnected(applicationName), DISCONNECT_TIMEOUT_MS);
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const logLines = createInterface(childProcess.stdout);
  for await (const line of logLines) {
    const { msg, url } = JSON.parse(line);
    if (msg !== 'server started') continue;
    // A process whose log is not read blocks once the pipe is full.
    logLines.close();
    childProcess.stdout.resume();
    return { url, stopProcess };
  }
  throw new Error('The server process exited before logging "server started"');
}
