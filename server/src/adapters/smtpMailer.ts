import { createTransport } from 'nodemailer';
import { createUnavailableError } from '../errors';
import { MailRejectedError, type Mailer } from './mailer';

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/**
 * A 5xx reply is permanent (RFC 5321). At AUTH or MAIL FROM, as 530 (RFC 4954), or as a relay
 * denial with status 5.7.x (RFC 3463), it means a setting that the operator can fix, so mail waits.
 */
function isPermanentRejection({
  command,
  response = '',
  responseCode = 0,
}: SmtpError): boolean {
  if (responseCode < 500 || responseCode === 530) {
    return false;
  }
  return (
    command === 'DATA' ||
    (command === 'RCPT TO' && !/^\d+[ -]5\.7\./.test(response))
  );
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { username, hostname } = new URL(smtpUrl);
  const transport = createTransport(
    {
      url: smtpUrl,
      // STARTTLS is otherwise optional, and a password would cross the network in clear text.
      requireTLS: username !== '' && !LOOPBACK_HOSTNAMES.includes(hostname),
      dnsTimeout: 10_000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 60_000,
    },
    { from },
  );
  return {
    async sendMail(message) {
      // Nodemailer parses a string as a list of addresses.
      const to = { name: '', address: message.to };
      await transport.sendMail({ ...message, to }).catch((error: SmtpError) => {
        // The server's reply text can quote the recipient, so it is left out of the error.
        const description = `SMTP failed: code=${error.code} command=${error.command} responseCode=${error.responseCode}`;
        throw isPermanentRejection(error)
          ? new MailRejectedError(description)
          : createUnavailableError(new Error(description));
      });
    },
  };
}
