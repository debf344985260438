import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '@inkfield/core';
import {
  fetchAnalytics,
  publishSurvey,
  replaceQuestions,
} from '../../test/analytics';
import {
  createClient,
  signUpOwner,
  signUpPremiumOwner,
  startResponse,
  submitAnswers,
  unwrapReply,
} from '../../test/apiClient';
import { buildQuestion } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';

let server;
let owner;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpPremiumOwner(server);
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

/** Submits one response per item of `values`, each answering the first question. */
async function submitValues(template, values) {
  const questionId = template.questions[0].id;
  return Promise.all(
    values.map(value =>
      submitAnswers(server, template, [{ questionId, ...value }]),
    ),
  );
}

test('a survey without responses has no rate, no days, and zero for every option', async () => {
  const template = await publishSurvey(owner, [
    buildQuestion('singleChoice'),
    buildQuestion('number'),
  ]);
  const { questions, ...figures } = await fetchAnalytics(owner, template);
  expect(figures).toMatchObject({
    totalResponses: 0,
    completionRate: null,
    responsesPerDay: [],
  });
  expect(questions[0].choices.map(choice => choice.responseCount)).toEqual([
    0, 0, 0,
  ]);
  expect(questions[1]).not.toHaveProperty('mean');
});

test('the completion rate counts drafts from the link, and neither the owner’s drafts nor deleted responses', async () => {
  const template = await publishSurvey(owner, [buildQuestion('shortText')]);
  const [deletedId] = await submitValues(template, [{}, {}, {}, {}]);
  await owner.client.delete(`/responses/${deletedId}`);
  await startResponse(server, template);
  const retried = await startResponse(server, template);
  unwrapReply(await retried.client.post(`/responses/${retried.id}/retry`));
  unwrapReply(
    await owner.client.post(
      '/responses',
      {
        id: randomUUID(),
        templateId: template.id,
        templateVersion: 1,
        startedAt: new Date().toISOString(),
      },
      { headers: { 'X-Response-Token': 'a'.repeat(32) } },
    ),
  );
  expect(await fetchAnalytics(owner, template)).toMatchObject({
    totalResponses: 3,
    draftCount: 2,
    completionRate: 0.6,
  });
});

test('a renamed option shows under both names, and a reordered one keeps its count', async () => {
  const question = buildQuestion('singleChoice');
  const original = await publishSurvey(owner, [question]);
  await submitValues(original, [
    { choiceValues: ['Worn'] },
    { choiceValues: ['Good'] },
  ]);
  const revised = await replaceQuestions(owner, original, [
    { ...question, options: ['Damaged', 'Used', 'Good'] },
  ]);
  await submitValues(revised, [
    { choiceValues: ['Used'] },
    { choiceValues: ['Good'] },
  ]);

  expect((await fetchAnalytics(owner, revised)).questions[0].choices).toEqual([
    { value: 'Damaged', responseCount: 0 },
    { value: 'Used', responseCount: 1 },
    { value: 'Good', responseCount: 2 },
    { value: 'Worn', responseCount: 1, isRemoved: true },
  ]);
});

test('a removed question stays last, unless no response ever had it', async () => {
  const [removed, unused, added] = [
    buildQuestion('number'),
    buildQuestion('date'),
    buildQuestion('shortText'),
  ];
  let template = await publishSurvey(owner, [removed]);
  await submitValues(template, [{ numberValue: 7 }]);
  template = await replaceQuestions(owner, template, [unused]);
  template = await replaceQuestions(owner, template, [added]);
  await submitValues(template, [{}]);

  expect((await fetchAnalytics(owner, template)).questions).toMatchObject([
    {
      questionId: added.id,
      isRemoved: false,
      skippedCount: 1,
      notAskedCount: 1,
    },
    {
      questionId: removed.id,
      isRemoved: true,
      mean: 7,
      skippedCount: 0,
      notAskedCount: 1,
    },
  ]);
});

test('the largest choice answer is stored and counted', async () => {
  // Random text does not compress, so it would not fit in an index entry.
  const options = Array.from({ length: LIMITS.maxOptionCount }, () =>
    randomBytes(LIMITS.optionLength / 2).toString('hex'),
  );
  const template = await publishSurvey(owner, [
    buildQuestion('multiChoice', { options, allowOther: true }),
  ]);
  await submitValues(template, [{ choiceValues: options, textValue: 'More' }]);
  const { questions } = await fetchAnalytics(owner, template, {
    filterQuestionId: template.questions[0].id,
    filterValue: options.at(-1),
  });
  expect(questions[0]).toMatchObject({
    choices: options.map(value => ({ value, responseCount: 1 })),
    otherCount: 1,
  });
});

test.each([
  [[1e308, 1e308], 1e308],
  [[Number.MAX_VALUE, Number.MAX_VALUE, Number.MAX_VALUE], Number.MAX_VALUE],
  [[1e308, 3, -1e308], 1],
  [[Number.MIN_VALUE, Number.MIN_VALUE], Number.MIN_VALUE],
  [[-2.5, 2.5], 0],
])('the mean of %j is %d', async (numbers, mean) => {
  const template = await publishSurvey(owner, [buildQuestion('number')]);
  await submitValues(template, [
    ...numbers.map(numberValue => ({ numberValue })),
    {},
  ]);
  expect((await fetchAnalytics(owner, template)).questions[0]).toMatchObject({
    mean,
    min: Math.min(...numbers),
    max: Math.max(...numbers),
  });
});

test('the figures agree when responses arrive between the queries', async () => {
  const template = await publishSurvey(owner, [buildQuestion('singleChoice')]);
  const { database } = server.context;
  const { queryRows } = database;
  jest
    .spyOn(database, 'queryRows')
    .mockImplementation(async (sql, bind, transaction) => {
      if (transaction && bind?.templateId === template.id) {
        await submitValues(template, [{ choiceValues: ['Good'] }]);
      }
      return queryRows(sql, bind, transaction);
    });
  expect(await fetchAnalytics(owner, template)).toMatchObject({
    totalResponses: 1,
    questions: [{ answerCount: 1, skippedCount: 0 }],
  });
});

test('empty parameters are absent, and malformed ones are refused by name', async () => {
  const [text, rating] = [buildQuestion('shortText'), buildQuestion('rating')];
  const { id } = await publishSurvey(owner, [text, rating]);
  const expectedFieldByQuery = {
    'timeZone=&startDate=&endDate=&filterQuestionId=&filterValue=': undefined,
    'timeZone=Mars/Olympus': 'timeZone',
    'timeZone=UTC%2B3': 'timeZone',
    'timeZone=UTC&timeZone=UTC': 'timeZone',
    'startDate=2027-02-30': 'startDate',
    'startDate=2027-02-02&endDate=2027-02-01': 'endDate',
    'filterValue=Good': 'filterQuestionId',
    'filterQuestionId=1&filterValue=Good': 'filterQuestionId',
    [`filterQuestionId=${text.id}&filterValue=a`]: 'filterQuestionId',
    [`filterQuestionId=${rating.id}&filterValue=high%00`]: 'filterValue',
  };
  for (const [query, field] of Object.entries(expectedFieldByQuery)) {
    const { status, data } = await owner.client.get(
      `/analytics/${id}?${query}`,
    );
    expect([query, status, data.details?.[0].field]).toEqual([
      query,
      field ? 400 : 200,
      field,
    ]);
  }
});

test('only the owner reads the figures, answers and report', async () => {
  const question = buildQuestion('shortText');
  const { id } = await publishSurvey(owner, [question]);
  const otherOwner = await signUpOwner(server);
  for (const [method, path] of [
    ['get', ''],
    ['get', `/questions/${question.id}/answers`],
    ['get', '/pdf'],
    ['post', '/pdf-link'],
  ]) {
    const url = `/analytics/${id}${path}`;
    expect((await createClient(server)[method](url, {})).status).toBe(401);
    expect((await otherOwner.client[method](url, {})).status).toBe(404);
  }
  const otherTemplate = await publishSurvey(otherOwner, [
    buildQuestion('shortText'),
  ]);
  const reply = await otherOwner.client.get(
    `/analytics/${otherTemplate.id}/questions/${question.id}/answers`,
  );
  expect(reply.status).toBe(404);
});
