import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Starts the real server with a database of its own. */
export async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/app-server/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [firstOutput] = await Promise.race([once(child.stdout, 'data'), exit]);
  if (child.exitCode !== null) throw new Error(`Test server exited with code ${child.exitCode}`);
  return {
    url: String(firstOutput).trim(),
    async stopServer() {
      child.stdin.end();
      await exit;
    },
  };
}
