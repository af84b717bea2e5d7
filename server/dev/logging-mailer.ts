import type { Mailer } from '../src/mail/mailer.js';

/** Prints each subject, which for a sign-in email contains the code. */
export const loggingMailer: Mailer = {
  senderAddress: 'hello@tadasa.example',
  sendEmail({ to, subject }) {
    console.log(`Email to ${to}: ${subject}`);
    return Promise.resolve();
  },
};
