import { createTransport } from 'nodemailer';
import { createUnavailableError } from '../errors';
import { MailRejectedError, type Mailer } from './mailer';

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 60_000,
    },
    { from },
  );
  return {
    async sendMail(message) {
      await transport
        .sendMail(message)
        .catch(({ code, command, responseCode = 0 }: SmtpError) => {
          // The server's reply text can quote the recipient, so it is left out of the error.
          const description = `SMTP failed: code=${code} command=${command} responseCode=${responseCode}`;
          // RFC 5321: 5xx is permanent. At AUTH or MAIL FROM it means a setting that the operator can fix.
          throw responseCode >= 500 &&
            (command === 'RCPT TO' || command === 'DATA')
            ? new MailRejectedError(description)
            : createUnavailableError(new Error(description));
        });
    },
  };
}
