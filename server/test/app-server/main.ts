import { once } from 'node:events';
import { install } from '@sinonjs/fake-timers';
import { Router } from 'express';
import { dropDatabase } from '../../dev/database-admin.js';
import { previewCors } from '../../dev/preview-cors.js';
import { runCommand } from '../../src/commands/run-command.js';
import { startTestServer, TEST_START_TIME } from '../support/start-test-server.js';
import { createTemplateDatabase } from '../support/test-database.js';
import { createControlRouter } from './control-router.js';

// The server of the app's and the browser's tests. It prints its URL, and runs until stdin closes.
await runCommand(async () => {
  const databaseUrl = await createTemplateDatabase();
  const clock = install({ now: TEST_START_TIME, toFake: ['Date'], shouldAdvanceTime: true });
  const router = Router().use((_request, response, next) => {
    // A worker that was busy compiling would reuse a socket that the server has since closed.
    response.setHeader('Connection', 'close');
    next();
  });
  const server = await startTestServer(databaseUrl, { middleware: [previewCors, router] });
  router.use('/test', createControlRouter(server, clock.setSystemTime));
  console.log(server.url);

  await Promise.race([once(process.stdin.resume(), 'end'), once(process, 'SIGINT')]);
  await server.stop();
  await dropDatabase(databaseUrl);
  process.exit();
});
