import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    senderAddress: from,
    async sendEmail(email) {
      try {
        await transport.sendMail({ from, ...email });
      } catch (error) {
        const code = error instanceof Error && 'code' in error ? error.code : 'unknown';
        // eslint-disable-next-line preserve-caught-error -- The cause quotes the recipient's address, which must not be logged.
        throw new Error(`SMTP delivery failed with code ${String(code)}`);
      }
    },
  };
}
