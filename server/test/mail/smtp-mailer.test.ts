import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.js';
import { startSmtpServer } from '../support/smtp-server.js';

const EMAIL = { to: 'maya@example.com', subject: 'Class changed', text: 'It starts at 18:00.' };

async function createMailerForServer(serverOptions) {
  return createSmtpMailer(await startSmtpServer(serverOptions), 'hello@tadasa.example');
}

describe('createSmtpMailer', () => {
  it('delivers the recipient, subject and text over SMTP', async () => {
    let receivedMessage = '';
    const mailer = await createMailerForServer({
      async onData(stream, _session, callback) {
        receivedMessage = await text(stream);
        callback();
      },
    });

    await mailer.sendEmail(EMAIL);

    expect(receivedMessage).toMatch(
      /To: maya@example.com.*Subject: Class changed.*It starts at 18:00/s,
    );
  });

  it('omits the recipient from the error when the server refuses the address', async () => {
    const mailer = await createMailerForServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
    });

    await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(
      /^SMTP delivery failed with code EENVELOPE$/,
    );
  });
});
