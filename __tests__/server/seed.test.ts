import { QUESTION_RULES } from '@inkfield/core';
import { seedDatabase, TEST_LOGIN } from '../../dev/seed';
import { fetchAnalytics } from '../../test/analytics';
import { createClient, unwrapReply } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

test('the dev seed runs once, and its survey has answers for every kind of chart', async () => {
  await seedDatabase(server.context);
  await seedDatabase(server.context);

  const session = unwrapReply(
    await createClient(server).post('/auth/login', TEST_LOGIN),
  );
  const client = createClient(server, session.token);
  const { items: templates } = unwrapReply(await client.get('/templates'));
  expect(templates).toMatchObject([
    { kind: 'survey', responseCount: 247 },
    { kind: 'form', responseCount: 5 },
  ]);

  const { questions, completionRate } = await fetchAnalytics(
    { ...session, client },
    templates[0],
  );
  const answeredKinds = questions
    .filter(question => question.answerCount > 0)
    .map(({ type }) => QUESTION_RULES[type].summaryKind);
  expect(new Set(answeredKinds)).toEqual(
    new Set(
      Object.values(QUESTION_RULES).flatMap(rules => rules.summaryKind ?? []),
    ),
  );
  const { choices, otherCount } = questions[0];
  expect(
    choices.reduce((sum, choice) => sum + choice.responseCount, otherCount),
  ).toBe(247);
  expect(completionRate).toBeLessThan(1);
});
