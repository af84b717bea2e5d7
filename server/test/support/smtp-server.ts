import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Returns the URL of a loopback SMTP server, which stops when the test ends. */
export async function startSmtpServer(options: object = {}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    ...options,
  });
  smtpServer.on('error', (error) => {
    // A killed server process resets its connections.
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return `smtp://127.0.0.1:${listener.address().port}`;
}
