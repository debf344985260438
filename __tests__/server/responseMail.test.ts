import { MailRejectedError } from '../../server/src/adapters/mailer';
import { mailNewResponsesJob } from '../../server/src/jobs/notificationJobs';
import { HOUR_MS, MINUTE_MS } from '../../server/src/utils/time';
import {
  publishTemplate,
  signUpOwner,
  submitAnswers,
  unwrapReply,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { readPdf } from '../../test/readPdf';

let server;
let owner;
let template;
beforeAll(async () => {
  server = await startFakeServer();
  // The scheduled runs would compete with the ones that these tests start.
  await server.context.jobQueue.stop();
  owner = await signUpOwner(server);
  await server.context.database.User.update(
    { emailVerifiedAt: new Date() },
    { where: { id: owner.user.id } },
  );
});
beforeEach(async () => {
  template = await publishTemplate(
    owner,
    buildTemplateInput([buildQuestion('shortText')]),
  );
  await setNotifications(true);
  server.sentMail.length = 0;
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const setNotifications = async notifyOnResponse =>
  unwrapReply(
    await owner.client.put(`/templates/${template.id}/notifications`, {
      notifyOnResponse,
    }),
  );
const submitText = (textValue = 'Van 12') =>
  submitAnswers(server, template, [
    { questionId: template.questions[0].id, textValue },
  ]);

function runJobAfter(milliseconds) {
  server.advanceClock(milliseconds);
  return mailNewResponsesJob.run(server.context, {});
}

test('a new response is mailed once, with its PDF and a link', async () => {
  const id = await submitText();
  await Promise.all([runJobAfter(0), runJobAfter(0)]);
  await runJobAfter(HOUR_MS);

  expect(server.sentMail).toMatchObject([
    {
      to: owner.user.email,
      subject: 'New response to “Site inspection”',
      text: expect.stringContaining(`${server.url}/app/responses/${id}`),
    },
  ]);
  expect(readPdf(server.sentMail[0].attachments[0].content).text).toContain(
    'Van 12',
  );
});

test('a burst is one message, which counts the responses that it does not list', async () => {
  await Promise.all(Array.from({ length: 23 }, () => submitText()));
  await runJobAfter(0);

  expect(server.sentMail).toMatchObject([
    {
      subject: '23 new responses to “Site inspection”',
      text: expect.stringContaining('And 3 more responses'),
    },
  ]);
  expect(
    new Set(server.sentMail[0].attachments.map(file => file.filename)).size,
  ).toBe(20);
});

test('a steady stream is mailed at doubling intervals, and promptly again after an idle hour', async () => {
  for (let minute = 0; minute < 16; minute++) {
    await submitText();
    await runJobAfter(MINUTE_MS);
  }
  for (const delayMs of [2 * HOUR_MS, MINUTE_MS]) {
    await submitText();
    await runJobAfter(delayMs);
  }
  expect(server.sentMail.map(message => message.attachments.length)).toEqual([
    1, 1, 2, 4, 8, 1, 1,
  ]);
});

test('responses that arrive during an SMTP outage are mailed after it', async () => {
  const sendMail = jest
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValue(new Error('Connection refused'));
  for (const text of ['First', 'Second']) {
    await submitText(text);
    await runJobAfter(HOUR_MS);
  }
  sendMail.mockRestore();
  await runJobAfter(HOUR_MS);
  expect(server.sentMail).toMatchObject([
    { subject: '2 new responses to “Site inspection”' },
  ]);
});

test.each([
  [
    'is too large',
    () =>
      jest
        .spyOn(server.context.workerPool, 'runTask')
        .mockResolvedValue(Buffer.alloc(8_000_000)),
  ],
  [
    'cannot be rendered',
    () =>
      jest
        .spyOn(server.context.workerPool, 'runTask')
        .mockRejectedValue(new Error('Worker exited')),
  ],
  [
    'is refused by the mail server',
    () =>
      jest
        .spyOn(server.context.mailer, 'sendMail')
        .mockRejectedValueOnce(new MailRejectedError('552')),
  ],
])('a PDF that %s is replaced by a link', async (_cause, injectFault) => {
  const id = await submitText();
  injectFault();
  await runJobAfter(0);
  expect(server.sentMail).toMatchObject([
    {
      attachments: [],
      text: expect.stringMatching(
        new RegExp(`could not be attached.*\n.*/app/responses/${id}`),
      ),
    },
  ]);
});

test('nothing is mailed for a deleted template, or for the time that the switch was off', async () => {
  await submitText();
  await setNotifications(false);
  await submitText();
  await runJobAfter(0);
  await setNotifications(true);
  await runJobAfter(HOUR_MS);

  await submitText();
  await owner.client.delete(`/templates/${template.id}`);
  await runJobAfter(HOUR_MS);
  expect(server.sentMail).toEqual([]);
});
