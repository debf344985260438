import {
  createClient,
  createTemplate,
  fetchTemplate,
  publishTemplate,
  signUpOwner,
  signUpPremiumOwner,
  startResponse,
  submitAnswers,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { fetchResponse } from '../../test/storedResponses';

let server;
let owner;
let template;
let textQuestion;
let numberQuestion;
let answers;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpPremiumOwner(server);
});
beforeEach(async () => {
  textQuestion = buildQuestion('shortText', { required: true });
  numberQuestion = buildQuestion('number');
  template = await publishTemplate(
    owner,
    buildTemplateInput([textQuestion, numberQuestion]),
  );
  answers = [
    { questionId: textQuestion.id, textValue: 'Van 12' },
    { questionId: numberQuestion.id, numberValue: 0.1 + 0.2 },
  ];
});
afterAll(() => server.stop());

const countResponses = async () =>
  (await fetchTemplate(owner, template)).responseCount;

test('ten concurrent submits store one response, and a repeat succeeds after the link closes', async () => {
  const { id, client } = await startResponse(server, template);
  const submit = () => client.post(`/responses/${id}/submit`, { answers });
  const replies = await Promise.all(Array.from({ length: 10 }, submit));
  await owner.client.post(`/templates/${template.id}/close`);
  replies.push(await submit());

  const stored = await fetchResponse(owner, id);
  expect(stored.answers).toMatchObject(answers);
  expect(replies.map(reply => reply.data)).toEqual(
    Array(11).fill({
      id,
      status: 'submitted',
      submittedAt: stored.submittedAt,
    }),
  );
  expect(await countResponses()).toBe(1);
});

test('a repeat with different answers is a conflict', async () => {
  const { id, client } = await startResponse(server, template);
  await client.post(`/responses/${id}/submit`, { answers });
  expect(
    await client.post(`/responses/${id}/submit`, {
      answers: answers.slice(0, 1),
    }),
  ).toMatchObject({ status: 409, data: { code: 'response_conflict' } });
});

test('a closed template refuses a started response until it reopens', async () => {
  const { id, client } = await startResponse(server, template);
  await owner.client.post(`/templates/${template.id}/close`);
  expect(
    (await client.post(`/responses/${id}/submit`, { answers })).data.code,
  ).toBe('template_closed');
  await expect(startResponse(server, template)).rejects.toThrow(
    'template_closed',
  );
  await owner.client.post(`/templates/${template.id}/publish`);
  expect(
    (await client.post(`/responses/${id}/submit`, { answers })).data.status,
  ).toBe('submitted');
});

test('a response is validated against the version that it started with', async () => {
  await owner.client.put(`/templates/${template.id}`, {
    ...template,
    questions: [textQuestion, buildQuestion('date', { required: true })],
  });
  const stored = await fetchResponse(
    owner,
    await submitAnswers(server, template, answers),
  );
  expect(stored).toMatchObject({
    templateVersion: 1,
    questions: [textQuestion, numberQuestion],
    answers,
  });
});

test('text is stored without NUL characters and unpaired surrogates, and otherwise as typed', async () => {
  const id = await submitAnswers(
    server,
    template,
    [{ questionId: textQuestion.id, textValue: "a\0b\uD83D $1 $id '\\ 😀" }],
    { respondentName: 'Zo\0ë' },
  );
  expect(await fetchResponse(owner, id)).toMatchObject({
    respondentName: 'Zoë',
    answers: [{ textValue: "ab $1 $id '\\ 😀" }],
  });
});

test('invalid answers are named by question, and nothing is stored', async () => {
  const { id, client } = await startResponse(server, template);
  const reply = await client.post(`/responses/${id}/submit`, {
    answers: [
      { questionId: textQuestion.id, textValue: '   ' },
      { questionId: numberQuestion.id, numberValue: 1, textValue: 'one' },
    ],
  });
  expect(reply).toMatchObject({
    status: 422,
    data: {
      code: 'invalid_answers',
      details: [
        { questionId: textQuestion.id },
        { questionId: numberQuestion.id },
      ],
    },
  });
  expect(await countResponses()).toBe(0);
});

test.each([false, true])(
  'a signed-in responder with isAnonymous=%s',
  async isAnonymous => {
    const responder = await signUpOwner(server, 'Field Engineer');
    const { id, client } = await startResponse(
      server,
      template,
      responder.token,
    );
    await client.post(`/responses/${id}/submit`, { answers, isAnonymous });
    expect(await fetchResponse(owner, id)).toMatchObject({
      respondentUserId: isAnonymous ? null : responder.user.id,
      respondentName: isAnonymous ? null : 'Field Engineer',
    });
  },
);

test('the owner fills in an unpublished template, and creating it again is idempotent', async () => {
  const draft = await createTemplate(
    owner,
    buildTemplateInput([buildQuestion('date')]),
  );
  const body = {
    id: crypto.randomUUID(),
    templateId: draft.id,
    templateVersion: 1,
    startedAt: new Date().toISOString(),
  };
  const withToken = character => ({
    headers: { 'X-Response-Token': character.repeat(32) },
  });
  expect(
    (await owner.client.post('/responses', body, withToken('a'))).data.status,
  ).toBe('draft');
  await owner.client.post(
    `/responses/${body.id}/submit`,
    { answers: [] },
    withToken('a'),
  );
  expect(
    (await owner.client.post('/responses', body, withToken('a'))).data,
  ).toEqual({ id: body.id, status: 'submitted' });
  expect(
    (await owner.client.post('/responses', body, withToken('b'))).data.code,
  ).toBe('response_conflict');
  expect(
    (
      await createClient(server).post(
        `/responses/${body.id}/submit`,
        { answers: [] },
        withToken('b'),
      )
    ).status,
  ).toBe(404);
});
