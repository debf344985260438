import {
  createClient,
  createTemplate,
  grantPremium,
  publishTemplate,
  signUpOwner,
} from '../../test/apiClient';
import {
  buildQuestion,
  buildTemplateInput,
  buildTextQuestions,
} from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';

let server;
let owner;
beforeAll(async () => {
  server = await startFakeServer();
});
beforeEach(async () => {
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

const saveTemplate = (template, changes) =>
  owner.client.put(`/templates/${template.id}`, { ...template, ...changes });
const listTitles = async params =>
  (await owner.client.get('/templates', { params })).data.items.map(
    item => item.title,
  );

test.each([
  ['title', { title: ' ' }],
  ['title', { title: 'a'.repeat(121) }],
  ['kind', { kind: 'quiz' }],
  ['questions[0].type', { questions: [{ type: 'constructor', label: 'A' }] }],
  ['questions[0].label', { questions: [{ type: 'date', label: '\0' }] }],
  [
    'questions[0].options',
    {
      questions: [
        { type: 'singleChoice', label: 'A', options: ['Yes', ' Yes'] },
      ],
    },
  ],
  [
    'questions[0].ratingMax',
    { questions: [{ type: 'rating', label: 'A', ratingMax: 11 }] },
  ],
  [
    'questions[0].maxValue',
    { questions: [{ type: 'number', label: 'A', minValue: 2, maxValue: 1 }] },
  ],
  [
    'questions[0].visibilityCondition',
    {
      questions: [
        {
          type: 'date',
          label: 'A',
          visibilityCondition: {
            questionId: crypto.randomUUID(),
            operator: 'isAnswered',
          },
        },
      ],
    },
  ],
])(
  'an invalid %s is named, and nothing is stored',
  async (field, overrides) => {
    const reply = await owner.client.post(
      '/templates',
      buildTemplateInput([], overrides),
    );
    expect(reply).toMatchObject({
      status: 400,
      data: { code: 'invalid_request', details: [{ field }] },
    });
    expect(await listTitles()).toEqual([]);
  },
);

test('the free limit is ten questions, not counting sections', async () => {
  const template = await createTemplate(
    owner,
    buildTemplateInput([buildQuestion('section'), ...buildTextQuestions(10)]),
  );
  expect(template.questionCount).toBe(10);
  const expected = { status: 403, data: { code: 'question_limit' } };
  expect(
    await saveTemplate(template, { questions: buildTextQuestions(11) }),
  ).toMatchObject(expected);
  expect(
    await owner.client.post(
      '/templates',
      buildTemplateInput(buildTextQuestions(11)),
    ),
  ).toMatchObject(expected);
});

describe('a repeated idempotencyKey', () => {
  const idempotencyKey = crypto.randomUUID();
  const createWithKey = (title, creator = owner) =>
    createTemplate(
      creator,
      buildTemplateInput(buildTextQuestions(10), { title, idempotencyKey }),
    );

  test('saves the latest content to one draft, also concurrently', async () => {
    await Promise.all(Array.from({ length: 4 }, () => createWithKey('First')));
    const template = await createWithKey('Retried');
    expect(template.questions).toHaveLength(10);
    expect(await listTitles()).toEqual(['Retried']);
  });

  test.each([
    ['edited', template => saveTemplate(template), ['First', 'Retried']],
    [
      'published',
      ({ id }) => owner.client.post(`/templates/${id}/publish`),
      ['First', 'Retried'],
    ],
    [
      'deleted',
      ({ id }) => owner.client.delete(`/templates/${id}`),
      ['Retried'],
    ],
  ])(
    'leaves a template that was %s since',
    async (_change, applyChange, expectedTitles) => {
      await applyChange(await createWithKey('First'));
      await createWithKey('Retried');
      expect((await listTitles()).sort()).toEqual(expectedTitles);
    },
  );

  test('leaves the template of another owner', async () => {
    await createWithKey('First');
    await createWithKey('Other', await signUpOwner(server));
    expect(await listTitles()).toEqual(['First']);
  });
});

test('of concurrent saves from one version, one succeeds', async () => {
  const template = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(9)),
  );
  const replies = await Promise.all(
    Array.from({ length: 8 }, () =>
      saveTemplate(template, {
        questions: [...template.questions, buildQuestion('date')],
      }),
    ),
  );
  expect(
    replies.filter(reply => reply.data.code === 'version_conflict'),
  ).toHaveLength(7);
  expect(
    (await owner.client.get(`/templates/${template.id}`)).data,
  ).toMatchObject({ version: 2, questionCount: 10 });
});

test('after a downgrade a long template keeps its questions but gains none', async () => {
  await grantPremium(server, owner);
  const template = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(12)),
  );
  await server.context.database.User.update(
    { planRenewsAt: new Date(0) },
    { where: { id: owner.user.id } },
  );
  const { data: saved } = await saveTemplate(template, { title: 'Renamed' });
  expect(saved.questionCount).toBe(12);
  expect(
    (
      await saveTemplate(saved, {
        questions: [...saved.questions.slice(1), buildQuestion('date')],
      })
    ).data.code,
  ).toBe('question_limit');
  expect(
    (await owner.client.post(`/templates/${template.id}/duplicate`)).data.code,
  ).toBe('question_limit');
});

test('editing a shared template needs premium, and a retyped question is a new one', async () => {
  const question = buildQuestion('shortText');
  const template = await publishTemplate(owner, buildTemplateInput([question]));
  const changes = { questions: [{ ...question, type: 'number' }] };
  expect(await saveTemplate(template, changes)).toMatchObject({
    status: 403,
    data: { code: 'premium_required' },
  });

  await grantPremium(server, owner);
  expect((await saveTemplate(template, changes)).data.questions[0].id).not.toBe(
    question.id,
  );
  expect(
    await server.context.database.Question.findByPk(question.id, { raw: true }),
  ).toMatchObject({ type: 'shortText', hiddenAt: expect.any(Date) });
});

test('a question ID of another template is refused and that question is unchanged', async () => {
  const question = buildQuestion('shortText');
  await createTemplate(
    await signUpOwner(server),
    buildTemplateInput([question]),
  );
  const reply = await owner.client.post(
    '/templates',
    buildTemplateInput([{ ...question, label: 'Changed' }]),
  );
  expect(reply.data.details[0].field).toBe('questions[0].id');
  expect(
    (await server.context.database.Question.findByPk(question.id)).label,
  ).toBe(question.label);
});

test('the link works only while the template is published', async () => {
  const { id } = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(1)),
  );
  const { shareSlug } = (await owner.client.post(`/templates/${id}/share-slug`))
    .data;
  const openLink = () => createClient(server).get(`/forms/${shareSlug}`);
  expect((await openLink()).status).toBe(404);
  for (const [method, path, expected] of [
    ['post', '/publish', 200],
    ['post', '/close', 403],
    ['post', '/publish', 200],
    ['delete', '', 404],
    ['post', '/restore', 200],
  ]) {
    await owner.client[method](`/templates/${id}${path}`);
    expect((await openLink()).status).toBe(expected);
  }
  expect(Object.keys((await openLink()).data).sort()).toEqual([
    'description',
    'kind',
    'logoUrl',
    'questions',
    'title',
    'version',
  ]);
});

test('a duplicate is a draft whose conditions refer to its own questions', async () => {
  const source = buildQuestion('singleChoice');
  const dependent = buildQuestion('photo', {
    visibilityCondition: {
      questionId: source.id,
      operator: 'equals',
      value: 'Damaged',
    },
  });
  const template = await publishTemplate(
    owner,
    buildTemplateInput([source, dependent], { title: '😀'.repeat(120) }),
  );
  const { data: copy } = await owner.client.post(
    `/templates/${template.id}/duplicate`,
  );
  expect(copy).toMatchObject({
    status: 'draft',
    sharedAt: null,
    title: `${'😀'.repeat(113)} (copy)`,
  });
  expect(copy.questions[0].id).not.toBe(source.id);
  expect(copy.questions[1].visibilityCondition.questionId).toBe(
    copy.questions[0].id,
  );
});

test('the list is paged, newest first, and filtered by kind', async () => {
  for (const [title, kind] of [
    ['A', 'form'],
    ['B', 'survey'],
    ['C', 'form'],
  ]) {
    await createTemplate(owner, buildTemplateInput([], { title, kind }));
    server.advanceClock(1000);
  }
  const { nextCursor } = (await owner.client.get('/templates?limit=2')).data;
  expect(await listTitles({ limit: 2 })).toEqual(['C', 'B']);
  expect(await listTitles({ cursor: nextCursor })).toEqual(['A']);
  expect(await listTitles({ kind: 'form' })).toEqual(['C', 'A']);
});

test('a body over 5 MB is refused with the limit', async () => {
  const reply = await owner.client.post(
    '/templates',
    buildTemplateInput([], { description: 'a'.repeat(6_000_000) }),
  );
  expect(reply).toMatchObject({
    status: 413,
    data: {
      code: 'payload_too_large',
      message: expect.stringContaining('5 MB'),
    },
  });
});
