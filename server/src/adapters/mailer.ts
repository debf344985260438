export interface MailMessage {
  to: string;
  replyTo?: { name: string; address: string };
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

/** The mail server permanently refused the recipient or the message; a retry would fail too. */
export class MailRejectedError extends Error {
  override name = 'MailRejectedError';
}

export interface Mailer {
  /** Rejects with `MailRejectedError`, or with an `unavailable` error that is worth a retry. */
  sendMail(message: MailMessage): Promise<void>;
}
