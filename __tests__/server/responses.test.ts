import {
  createClient,
  downloadFile,
  publishTemplate,
  signUpOwner,
  signUpPremiumOwner,
  startResponse,
  submitAnswers,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { listStoredKeys } from '../../test/mediaForm';
import { readCsv } from '../../test/readExport';
import { readPdf } from '../../test/readPdf';
import { submitFullRecord } from '../../test/records';
import { waitUntil } from '../../test/waitUntil';

let server;
let owner;
let question;
let template;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpPremiumOwner(server);
});
beforeEach(async () => {
  question = buildQuestion('shortText');
  template = await publishTemplate(owner, buildTemplateInput([question]));
});
afterAll(() => server.stop());

const submitText = (textValue, respondentName?) =>
  submitAnswers(server, template, [{ questionId: question.id, textValue }], {
    respondentName,
  });
const getPage = params =>
  owner.client.get(`/templates/${template.id}/responses`, { params });
const listPreviews = async params =>
  (await getPage(params)).data.items.map(item => item.previewText);
const setSubmittedAt = (id, time) =>
  server.context.database.Response.update(
    { submittedAt: new Date(time) },
    { where: { id } },
  );

test('paging returns each submitted response once, newest first, also at equal times', async () => {
  const ids = [];
  for (let index = 0; index < 7; index++) {
    ids.push(await submitText(`Answer ${index}`));
  }
  await setSubmittedAt(ids.slice(0, 6), '2026-01-01T00:00:00Z');
  await startResponse(server, template);

  const listedIds = [];
  let cursor;
  do {
    const { data } = await getPage({ limit: 2, cursor });
    listedIds.push(...data.items.map(item => item.id));
    cursor = data.nextCursor;
  } while (cursor);

  expect(listedIds).toEqual([ids[6], ...ids.slice(0, 6).sort().reverse()]);
});

test.each([
  ['zoe', ['Brakes at 50% wear']],
  ['  WEAR  Zoë ', ['Brakes at 50% wear']],
  ['%', ['Brakes at 50% wear']],
  ["driver's", ['Driver’s seat 轮胎']],
  ['轮胎', ['Driver’s seat 轮胎']],
  ['_', []],
  ['\\', []],
  ['zoe\0 seat', []],
])('searching for %j finds %j', async (search, expectedPreviews) => {
  await submitText('Brakes at 50% wear', 'Zoë Martin');
  await submitText('Driver’s seat 轮胎');
  expect(await listPreviews({ search })).toEqual(expectedPreviews);
});

test('the date filter covers whole days in the given time zone', async () => {
  for (const [text, time] of [
    ['before', '2026-03-07T23:59:59.999-08:00'],
    ['first', '2026-03-08T00:00:00-08:00'],
    ['last', '2026-03-08T23:59:59.999-07:00'],
    ['after', '2026-03-09T00:00:00-07:00'],
  ]) {
    await setSubmittedAt(await submitText(text), time);
  }
  expect(
    await listPreviews({
      startDate: '2026-03-08',
      endDate: '2026-03-08',
      timeZone: 'America/Los_Angeles',
    }),
  ).toEqual(['last', 'first']);
});

test.each([
  ['cursor', 'abc'],
  ['limit', '0'],
  ['startDate', '2027-02-30'],
  ['timeZone', 'Mars/Olympus'],
])('an invalid %s is refused by name', async (field, value) => {
  const { status, data } = await getPage({ [field]: value });
  expect([status, data.details[0].field]).toEqual([400, field]);
});

test('only the owner can read, share, export or delete a response', async () => {
  const id = await submitText('Private');
  const otherOwner = await signUpOwner(server);
  for (const [method, url] of [
    ['GET', `/templates/${template.id}/responses`],
    ['GET', `/templates/${template.id}/export`],
    ['POST', `/templates/${template.id}/export-link`],
    ['GET', `/responses/${id}`],
    ['GET', `/responses/${id}/pdf`],
    ['POST', `/responses/${id}/pdf-link`],
    ['POST', `/responses/${id}/secure-link`],
    ['DELETE', `/responses/${id}`],
  ]) {
    const request = { method, url, data: {} };
    expect([
      url,
      (await otherOwner.client.request(request)).status,
      (await createClient(server).request(request)).status,
    ]).toEqual([url, 404, 401]);
  }
});

test('an unsubmitted response and a malformed ID are not found', async () => {
  for (const id of [(await startResponse(server, template)).id, 'abc']) {
    expect((await owner.client.get(`/responses/${id}`)).status).toBe(404);
  }
});

test('a queued response keeps its version: removed questions and old option wording', async () => {
  const remarks = buildQuestion('shortText', { label: 'Remarks' });
  const tires = buildQuestion('singleChoice', { label: 'Tires' });
  const unused = buildQuestion('number', { label: 'Unused' });
  template = await publishTemplate(
    owner,
    buildTemplateInput([remarks, tires, unused]),
  );
  await owner.client.put(`/templates/${template.id}`, {
    ...buildTemplateInput([
      { ...tires, options: ['Good', 'Used'] },
      buildQuestion('date', { label: 'Added', required: true }),
    ]),
    version: 1,
  });
  const answers = [
    { questionId: remarks.id, textValue: 'Noisy' },
    { questionId: tires.id, choiceValues: ['Worn'] },
  ];
  const id = await submitAnswers(server, template, answers);

  expect((await owner.client.get(`/responses/${id}`)).data).toMatchObject({
    templateVersion: 1,
    questions: [remarks, tires, unused],
    answers,
  });
  expect(
    readPdf(await downloadFile(owner.client, `/responses/${id}/pdf`)).text,
  ).toContain('Remarks Noisy Tires Worn Unused Not answered');
  const [row] = readCsv(
    await downloadFile(owner.client, `/templates/${template.id}/export`),
  );
  expect(Object.entries(row).slice(5)).toEqual([
    ['Tires', 'Worn'],
    ['Added', ''],
    ['Remarks (removed)', 'Noisy'],
  ]);
});

test('deleting a response removes its answers, files and secure link, and no other response', async () => {
  const keptRecord = await submitFullRecord(server, owner);
  const { responseId } = await submitFullRecord(server, owner);
  const { data: link } = await owner.client.post(
    `/responses/${responseId}/secure-link`,
  );

  expect((await owner.client.delete(`/responses/${responseId}`)).status).toBe(
    204,
  );

  const { database, mediaStorage } = server.context;
  expect((await owner.client.get(`/responses/${responseId}`)).status).toBe(404);
  expect((await createClient(server).get(link.url)).status).toBe(404);
  expect(await database.Answer.count({ where: { responseId } })).toBe(0);
  await waitUntil(
    'the files are deleted',
    async () => (await listStoredKeys(mediaStorage, responseId)).length === 0,
  );
  expect(
    await listStoredKeys(mediaStorage, keptRecord.responseId),
  ).toHaveLength(6);
});
