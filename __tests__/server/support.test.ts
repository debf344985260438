import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { remindOpenTicketsJob } from '../../server/src/jobs/supportJobs';
import { HOUR_MS } from '../../server/src/utils/time';
import { signUpOwner, unwrapReply } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { waitUntil } from '../../test/waitUntil';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

async function createTicket({ client }, message) {
  return unwrapReply(await client.post('/support', { message }));
}

function listMail(text) {
  return server.sentMail.filter(message => message.text.includes(text));
}

async function waitForMail(text, expectedCount = 1) {
  await waitUntil(
    'the mail is sent',
    () => listMail(text).length >= expectedCount,
  );
  return listMail(text).at(-1);
}

async function runAdmin(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', 'server/src/admin.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: server.context.database.url } },
  );
  return stdout;
}

test('a ticket is mailed to support with the user as Reply-To, despite a mail outage', async () => {
  const owner = await signUpOwner(server, 'Zoë Owner');
  jest
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('SMTP is down'));
  const ticket = await createTicket(owner, ' How do I print a record? ');
  expect(ticket).toMatchObject({
    userId: owner.user.id,
    message: 'How do I print a record?',
    status: 'open',
  });
  expect(await waitForMail(ticket.message)).toMatchObject({
    to: 'support@example.com',
    replyTo: { name: 'Zoë Owner', address: owner.user.email },
  });
});

test('sending the message of an open ticket again returns that ticket', async () => {
  const owner = await signUpOwner(server);
  const ticket = await createTicket(owner, 'The reply to this was lost.');
  expect(await createTicket(owner, ticket.message)).toEqual(ticket);
  const otherTicket = await createTicket(
    await signUpOwner(server),
    ticket.message,
  );
  expect(otherTicket.id).not.toBe(ticket.id);
});

test('a message has 10 to 2,000 characters, and each user pages through only their own', async () => {
  const { client } = await signUpOwner(server);
  const statuses = [];
  for (const length of [9, 10, 2000, 2001]) {
    server.advanceClock(1);
    statuses.push(
      (await client.post('/support', { message: '🙂'.repeat(length) })).status,
    );
  }
  expect(statuses).toEqual([400, 201, 201, 400]);

  const firstPage = (await client.get('/support?limit=1')).data;
  const lastPage = (await client.get(`/support?cursor=${firstPage.nextCursor}`))
    .data;
  expect(
    [...firstPage.items, ...lastPage.items].map(
      ({ message }) => [...message].length,
    ),
  ).toEqual([2000, 10]);
});

test('the operator is reminded once of a ticket that is open at 20 hours', async () => {
  const { database, jobQueue } = server.context;
  const owner = await signUpOwner(server);
  await createTicket(owner, 'This one gets an answer.');
  await database.SupportTicket.update({ status: 'answered' }, { where: {} });
  const ticket = await createTicket(owner, 'This one stays open.');
  const enqueueJob = jest.spyOn(jobQueue, 'enqueueJob');
  const reminderCounts = [];
  for (const hourCount of [19.9, 0.1, 5]) {
    server.advanceClock(hourCount * HOUR_MS);
    await remindOpenTicketsJob.run(server.context, {});
    reminderCounts.push(enqueueJob.mock.calls.length);
  }
  expect(reminderCounts).toEqual([0, 1, 1]);
  expect(await waitForMail(ticket.id, 2)).toMatchObject({
    to: 'support@example.com',
    subject: expect.stringContaining('Still open after 20 hours'),
  });
});

describe('npm run admin', () => {
  test('set-plan grants and withdraws Premium', async () => {
    const { client, user } = await signUpOwner(server);
    for (const plan of ['premium', 'free']) {
      expect(await runAdmin('set-plan', user.email.toUpperCase(), plan)).toBe(
        `${user.email} is on the ${plan} plan.\n`,
      );
      expect((await client.get('/account')).data.plan).toBe(plan);
    }
  });

  test('list-tickets prints open tickets as plain text, and answer-ticket replies', async () => {
    const owner = await signUpOwner(server);
    const { id } = await createTicket(
      owner,
      'First line\n\u001b[2JSecond line',
    );
    expect(await runAdmin('list-tickets')).toContain(
      `${owner.user.email}\n  First line\n  \uFFFD[2JSecond line`,
    );

    const reply = 'Use Export PDF on the response.';
    await runAdmin('answer-ticket', id, reply);
    expect((await owner.client.get('/support')).data.items).toMatchObject([
      { id, status: 'answered', reply },
    ]);
    expect((await waitForMail(reply)).to).toBe(owner.user.email);
  });

  test.each([
    [
      ['set-plan', 'nobody@example.com', 'premium'],
      'No account has email=nobody@example.com.',
    ],
    [['set-plan', 'nobody@example.com', 'gold'], 'Usage:'],
  ])('%j fails with its cause', async (commandArguments, expectedMessage) => {
    await expect(runAdmin(...commandArguments)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
