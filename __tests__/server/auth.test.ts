import { deleteExpiredCredentialsJob } from '../../server/src/jobs/credentialJobs';
import { DAY_MS, MINUTE_MS } from '../../server/src/utils/time';
import { createClient, signUpOwner, TEST_PASSWORD } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';

let server;
let guest;
beforeAll(async () => {
  server = await startFakeServer();
  guest = createClient(server);
});
afterAll(() => server.stop());

async function requestCode(email) {
  expect((await guest.post('/auth/code/request', { email })).status).toBe(202);
  return server.getMailedCode(email);
}

const logIn = (email, password = TEST_PASSWORD) =>
  guest.post('/auth/login', { email, password });
const verifyCode = (email, code, client = guest) =>
  client.post('/auth/code/verify', { email, code });

test('an address is trimmed and case-insensitive, and can sign up once', async () => {
  const { user } = await signUpOwner(server);
  const email = ` ${user.email.toUpperCase()} `;
  expect((await logIn(email)).data.user.id).toBe(user.id);
  expect(
    await guest.post('/auth/signup', {
      email,
      password: TEST_PASSWORD,
      displayName: 'Second',
    }),
  ).toMatchObject({ status: 409, data: { code: 'email_taken' } });
});

test('an invalid sign-up names each field', async () => {
  const { status, data } = await guest.post('/auth/signup', {
    email: 'invalid',
    password: 'short',
    displayName: 5,
  });
  expect(status).toBe(400);
  expect(data.details.map(detail => detail.field)).toEqual([
    'email',
    'password',
    'displayName',
  ]);
});

test('passwords, tokens and codes are stored hashed', async () => {
  const { user, token } = await signUpOwner(server);
  const code = await requestCode(user.email);
  const { User, AuthToken, LoginCode } = server.context.database;
  const storedText = JSON.stringify([
    await User.findByPk(user.id),
    await AuthToken.findAll(),
    await LoginCode.findByPk(user.email),
  ]);
  expect(storedText).toContain('codeHash');
  expect(
    [TEST_PASSWORD, token, `"${code}"`].filter(secret =>
      storedText.includes(secret),
    ),
  ).toEqual([]);
});

test('a code creates the account, may be typed with a space, and works once', async () => {
  const email = 'new@example.com';
  const code = await requestCode(email);
  const typedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
  const replies = await Promise.all([
    verifyCode(email, typedCode),
    verifyCode(email, typedCode),
  ]);
  expect(
    replies.map(reply => reply.data.user?.email ?? reply.data.code).sort(),
  ).toEqual(['invalid_code', email]);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode('late@example.com');
  server.advanceClock(10 * MINUTE_MS);
  expect((await verifyCode('late@example.com', code)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])(
  'after %d wrong attempts the right code gets %d',
  async (attemptCount, expected) => {
    const email = `attempts-${attemptCount}@example.com`;
    const code = await requestCode(email);
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        verifyCode(email, code === '000000' ? '111111' : '000000'),
      ),
    );
    expect((await verifyCode(email, code)).status).toBe(expected);
  },
);

test.each([
  ['signed out', 'ends', 401],
  ['signed in', 'keeps', 200],
])(
  'a first verification while %s %s the password and other tokens',
  async (state, _effect, expected) => {
    const { user, client } = await signUpOwner(server);
    const { data } = await verifyCode(
      user.email,
      await requestCode(user.email),
      state === 'signed in' ? client : guest,
    );
    expect(data.user).toMatchObject({ id: user.id, isEmailVerified: true });
    expect((await client.get('/account')).status).toBe(expected);
    expect((await logIn(user.email)).status).toBe(expected);
  },
);

test('a token expires after 90 idle days, and use extends it', async () => {
  const { client, user } = await signUpOwner(server);
  for (const [idleDays, expected] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.advanceClock(idleDays * DAY_MS);
    expect((await client.get('/account')).status).toBe(expected);
  }
  await deleteExpiredCredentialsJob.run(server.context, {});
  expect(
    await server.context.database.AuthToken.count({
      where: { userId: user.id },
    }),
  ).toBe(0);
});

test('wrong passwords are rate limited per address, and a code still signs in', async () => {
  const { email } = (await signUpOwner(server)).user;
  await Promise.all(
    Array.from({ length: 10 }, () => logIn(email, 'wrong password')),
  );
  const reply = await logIn(email);
  expect(reply).toMatchObject({ status: 429, data: { code: 'rate_limited' } });
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
  expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
});

test('code requests cannot flood an inbox', async () => {
  const email = 'limited@example.com';
  const replies = await Promise.all(
    Array.from({ length: 8 }, () =>
      guest.post('/auth/code/request', { email }),
    ),
  );
  expect(replies.filter(reply => reply.status === 429)).toHaveLength(3);
  expect(server.sentMail.filter(message => message.to === email)).toHaveLength(
    5,
  );
});
