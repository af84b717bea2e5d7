export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Also published as the contact address, so its mailbox must be read. */
  senderAddress: string;
  sendEmail: (email: Email) => Promise<void>;
}
