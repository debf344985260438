import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** Starts an SMTP server on loopback that appends each raw message to `messages`. Returns its stop function. */
export async function startSmtpServer(
  port: number,
  messages: string[],
  options?: SMTPServerOptions,
): Promise<() => Promise<void>> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, callback) {
      text(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
    ...options,
  });
  server.on('error', (error: NodeJS.ErrnoException) => {
    // A killed client resets its connection.
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') {
      throw error;
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return () => new Promise(resolve => server.close(resolve));
}
