import { MailRejectedError } from '../../server/src/adapters/mailer';
import { createSmtpMailer } from '../../server/src/adapters/smtpMailer';
import { findFreePort } from '../../test/childProcesses';
import { startSmtpServer } from '../../test/smtpServer';

const MESSAGE = {
  to: 'owner@example.com',
  subject: 'New response',
  text: 'Hello',
};

/** Sends one message to a server with `serverOptions`, and returns what arrived and the mailer's error. */
async function sendMail({
  serverOptions = {},
  message = {},
  authority = '127.0.0.1',
}) {
  const port = await findFreePort();
  const messages = [];
  const stopServer = await startSmtpServer(port, messages, serverOptions);
  const error = await createSmtpMailer(
    `smtp://${authority}:${port}`,
    'Inkfield <forms@example.com>',
  )
    .sendMail({ ...MESSAGE, ...message })
    .catch(rejection => rejection);
  await stopServer();
  return { messages, error };
}

const createRefusal = (responseCode, text) => (input, _session, callback) => {
  input.resume?.();
  callback(Object.assign(new Error(text), { responseCode }));
};

test('a message arrives with its sender, reply address and attachment', async () => {
  const { messages } = await sendMail({
    message: {
      replyTo: { name: 'Ada', address: 'ada@example.com' },
      attachments: [
        {
          filename: 'record.pdf',
          content: Buffer.from('%PDF'),
          contentType: 'application/pdf',
        },
      ],
    },
  });
  expect(messages).toHaveLength(1);
  expect(messages[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Inkfield <forms@example.com>',
      'To: owner@example.com',
      'Reply-To: Ada <ada@example.com>',
      btoa('%PDF'),
    ]),
  );
});

test('a line break in user text adds no header', async () => {
  const text = 'Title\r\nBcc: other@example.com';
  const { messages } = await sendMail({
    message: {
      subject: text,
      replyTo: { name: text, address: 'ada@example.com' },
    },
  });
  expect(messages[0]).not.toMatch(/^Bcc:/m);
});

test('the percent-encoded credentials of the URL are used', async () => {
  const onAuth = jest.fn((_auth, _session, callback) =>
    callback(null, { user: 'user' }),
  );
  await sendMail({
    serverOptions: { onAuth },
    authority: 'me%40example.com:p%2Fw@127.0.0.1',
  });
  expect(onAuth.mock.calls[0][0]).toMatchObject({
    username: 'me@example.com',
    password: 'p/w',
  });
});

test.each([
  ['onRcptTo', 550, '5.1.1 owner@example.com is unknown'],
  ['onData', 552, '5.3.4 Message too large'],
])('%s with %i %s is permanent', async (handlerName, code, text) => {
  const { error } = await sendMail({
    serverOptions: { [handlerName]: createRefusal(code, text) },
  });
  expect(error).toBeInstanceOf(MailRejectedError);
  expect(error.message).not.toContain(MESSAGE.to);
});

test.each([
  ['onRcptTo', 450, '4.2.0 Greylisted'],
  ['onRcptTo', 530, 'Authentication required'],
  ['onRcptTo', 554, '5.7.1 Relay access denied'],
  ['onMailFrom', 553, 'Sender not allowed'],
  ['onData', 451, 'Try again later'],
])('%s with %i %s is retryable', async (handlerName, code, text) => {
  const { error } = await sendMail({
    serverOptions: { [handlerName]: createRefusal(code, text) },
  });
  expect(error.code).toBe('unavailable');
});

test('a stopped server is retryable', async () => {
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${await findFreePort()}`,
    'forms@example.com',
  );
  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
