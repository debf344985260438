import { purgeDeletedTemplatesJob } from '../../server/src/jobs/retentionJobs';
import { DAY_MS, MINUTE_MS } from '../../server/src/utils/time';
import { hashText } from '../../server/src/utils/tokens';
import {
  createClient,
  publishTemplate,
  signUpOwner,
  startResponse,
  TEST_PASSWORD,
  unwrapReply,
} from '../../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm, listStoredKeys } from '../../test/mediaForm';
import { createPng, uploadMedia } from '../../test/mediaUpload';
import { waitUntil } from '../../test/waitUntil';

const NEW_PASSWORD = 'another long password';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

function signIn(email, password) {
  return createClient(server).post('/auth/login', { email, password });
}

async function verifyCode(client, email) {
  await client.post('/auth/code/request', { email });
  const { token } = unwrapReply(
    await client.post('/auth/code/verify', {
      email,
      code: server.getMailedCode(email),
    }),
  );
  return createClient(server, token);
}

async function createAnsweredForm() {
  const form = await createMediaForm(server);
  const media = form.buildMedia('photo', await createPng());
  const mediaId = await uploadMedia(form.response, media);
  const { id, client } = form.response;
  unwrapReply(
    await client.post(`/responses/${id}/submit`, {
      answers: [{ questionId: media.questionId, mediaId }],
    }),
  );
  return form;
}

/** Returns the name of each table of the application with a row that contains one of `values`. */
async function listTablesContaining(values) {
  const { queryRows } = server.context.database;
  const tables = await queryRows(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const names = [];
  for (const { name } of tables) {
    const rows = await queryRows(
      `SELECT 1 FROM "${name}" entry WHERE entry::text ~ $pattern`,
      { pattern: values.join('|') },
    );
    if (rows.length > 0) {
      names.push(name);
    }
  }
  return names;
}

function listFiles(id) {
  return listStoredKeys(server.context.mediaStorage, id);
}

function waitForFileDeletion(id) {
  return waitUntil(
    'the files are deleted',
    async () => (await listFiles(id)).length === 0,
  );
}

test('PATCH /account changes the name and nothing else', async () => {
  const { client, user } = await signUpOwner(server);
  await client.patch('/account', {
    displayName: ' Zoë ',
    plan: 'premium',
    email: 'other@example.com',
  });
  expect((await client.patch('/account', { displayName: ' ' })).status).toBe(
    400,
  );
  expect((await client.get('/account')).data).toEqual({
    ...user,
    displayName: 'Zoë',
  });
});

describe('password', () => {
  test('a change needs the current password, and ends the other tokens', async () => {
    const { client, user } = await signUpOwner(server);
    const otherClient = createClient(
      server,
      (await signIn(user.email, TEST_PASSWORD)).data.token,
    );
    const changePassword = async (
      currentPassword,
      newPassword = NEW_PASSWORD,
    ) =>
      (await client.put('/account/password', { currentPassword, newPassword }))
        .status;
    expect(await changePassword(undefined)).toBe(400);
    expect(await changePassword('wrong password')).toBe(401);
    expect(await changePassword(TEST_PASSWORD, 'short')).toBe(400);
    expect((await otherClient.get('/account')).status).toBe(200);

    expect(await changePassword(TEST_PASSWORD)).toBe(200);
    expect((await client.get('/account')).status).toBe(200);
    expect((await otherClient.get('/account')).status).toBe(401);
    expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a code replaces the current password once, for ten minutes, in its own session', async () => {
    const owner = await signUpOwner(server);
    const changePassword = async client =>
      (await client.put('/account/password', { newPassword: NEW_PASSWORD }))
        .status;
    const staleClient = await verifyCode(owner.client, owner.user.email);
    server.advanceClock(10 * MINUTE_MS);
    const freshClient = await verifyCode(
      createClient(server),
      owner.user.email,
    );
    const { token } = (await signIn(owner.user.email, TEST_PASSWORD)).data;
    expect(await changePassword(staleClient)).toBe(400);
    expect(await changePassword(createClient(server, token))).toBe(400);
    expect(await changePassword(freshClient)).toBe(200);
    expect(await changePassword(freshClient)).toBe(400);
  });

  test('an account without a password can set one at any time', async () => {
    const client = await verifyCode(createClient(server), 'code@example.com');
    server.advanceClock(DAY_MS);
    const { data } = await client.put('/account/password', {
      newPassword: NEW_PASSWORD,
    });
    expect(data.hasPassword).toBe(true);
  });
});

test('a deleted account leaves no row, job or file of its own, and its responses to others stay', async () => {
  const { owner, template, response } = await createAnsweredForm();
  const other = await createAnsweredForm();
  const { client, user } = owner;
  const receipt = {
    storeName: 'appStore',
    purchaseToken: 'fake-active-deleted',
  };
  unwrapReply(await client.post('/billing/receipts', receipt));
  const logoForm = new FormData();
  logoForm.append('file', new Blob([await createPng()]), 'logo.png');
  unwrapReply(await client.put('/account/logo', logoForm));
  unwrapReply(await client.post('/auth/code/request', { email: user.email }));
  await signIn(user.email, 'wrong password');
  jest
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValue(new Error('SMTP is down'));
  unwrapReply(
    await client.post('/support', { message: 'Please close my account.' }),
  );
  const otherTemplate = await publishTemplate(
    other.owner,
    buildTemplateInput(buildTextQuestions(1)),
  );
  const givenResponse = await startResponse(server, otherTemplate, owner.token);
  const answers = [
    { questionId: otherTemplate.questions[0].id, textValue: 'Kept' },
  ];
  unwrapReply(
    await givenResponse.client.post(`/responses/${givenResponse.id}/submit`, {
      answers,
    }),
  );

  const identifiers = [user.id, user.email]
    .flatMap(value => [value, hashText(value)])
    .concat(template.id, response.id);
  const listJobs = () =>
    server.context.database.queryRows(
      `SELECT name FROM pgboss.job WHERE data::text ~ $id`,
      { id: user.id },
    );
  expect(await listTablesContaining(identifiers)).toEqual(
    expect.arrayContaining([
      'answers',
      'login_codes',
      'media',
      'rate_limits',
      'subscriptions',
      'support_tickets',
    ]),
  );
  expect(await listJobs()).toEqual([{ name: 'send-support-mail' }]);
  expect(await listFiles(user.id)).toHaveLength(3);

  expect((await client.delete('/account')).status).toBe(204);
  await waitForFileDeletion(user.id);
  // The job that deleted the files holds only their prefix, until the queue's next maintenance.
  expect(await listJobs()).toEqual([{ name: 'delete-files' }]);
  expect(await listTablesContaining(identifiers)).toEqual([]);
  expect((await client.get('/account')).status).toBe(401);

  expect(await listFiles(other.owner.user.id)).toHaveLength(2);
  expect(
    (await other.owner.client.get(`/responses/${givenResponse.id}`)).data,
  ).toMatchObject({ answers });
  expect(
    (await other.owner.client.post('/billing/receipts', receipt)).data.plan,
  ).toBe('premium');
});

test('a deleted template keeps its rows and files for 30 days, and then loses them', async () => {
  const { owner, template, response } = await createAnsweredForm();
  const restored = await createAnsweredForm();
  await owner.client.delete(`/templates/${template.id}`);
  await restored.owner.client.delete(`/templates/${restored.template.id}`);

  server.advanceClock(30 * DAY_MS - 5 * MINUTE_MS);
  await purgeDeletedTemplatesJob.run(server.context, {});
  expect(await listTablesContaining([response.id])).toContain('answers');
  unwrapReply(
    await restored.owner.client.post(
      `/templates/${restored.template.id}/restore`,
    ),
  );

  server.advanceClock(5 * MINUTE_MS);
  await purgeDeletedTemplatesJob.run(server.context, {});
  await waitForFileDeletion(template.id);
  expect(await listTablesContaining([template.id, response.id])).toEqual([]);
  expect(await listTablesContaining([restored.response.id])).toContain(
    'answers',
  );
  expect(await listFiles(restored.template.id)).toHaveLength(2);
});
