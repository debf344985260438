import { fetchAnalytics, publishSurvey } from '../../test/analytics';
import { signUpOwner, submitAnswers } from '../../test/apiClient';
import { buildQuestion } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';

const CURRENT_TIME = '2026-12-20T12:00Z';

let server;
let owner;
let clockTime = CURRENT_TIME;
beforeAll(async () => {
  server = await startFakeServer({
    dependencies: { clock: { now: () => new Date(clockTime) } },
  });
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

async function publishWithResponsesAt(timestamps) {
  const question = buildQuestion('number');
  const template = await publishSurvey(owner, [question]);
  for (const timestamp of timestamps) {
    clockTime = timestamp;
    await submitAnswers(server, template, [
      { questionId: question.id, numberValue: 1 },
    ]);
  }
  clockTime = CURRENT_TIME;
  return template;
}

test.each([
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00Z', 23],
  ['America/Los_Angeles', '2026-11-01', '2026-11-01T07:00Z', 25],
  // These two zones change at midnight, which is then skipped or repeated.
  ['America/Havana', '2026-03-08', '2026-03-08T05:00Z', 23],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00Z', 25],
  ['America/Santiago', '2026-04-04', '2026-04-04T03:00Z', 25],
  ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30Z', 23.5],
  ['Pacific/Auckland', '2026-09-27', '2026-09-26T12:00Z', 23],
  ['Asia/Calcutta', '2026-06-01', '2026-05-31T18:30Z', 24],
  ['CET', '2026-06-01', '2026-05-31T22:00Z', 24],
  ['Etc/GMT+3', '2026-06-01', '2026-06-01T03:00Z', 24],
  ['Etc/Unknown', '2026-06-01', '2026-06-01T00:00Z', 24],
])(
  'in %s, %s starts at %s and lasts %d hours',
  async (timeZone, date, startTime, hourCount) => {
    const startMs = Date.parse(startTime);
    const endMs = startMs + hourCount * 3_600_000;
    const template = await publishWithResponsesAt([
      startMs - 1,
      startMs,
      endMs - 1,
      endMs,
    ]);

    expect(
      (await fetchAnalytics(owner, template, { timeZone })).responsesPerDay,
    ).toMatchObject([
      { responseCount: 1 },
      { responseCount: 2, date },
      { responseCount: 1 },
    ]);
    expect(
      await fetchAnalytics(owner, template, {
        timeZone,
        startDate: date,
        endDate: date,
      }),
    ).toMatchObject({
      responsesPerDay: [{ date, responseCount: 2 }],
      questions: [{ answerCount: 2 }],
    });
  },
);

test('the empty days of a range are listed, up to today', async () => {
  const template = await publishWithResponsesAt([
    '2026-12-16T10:00Z',
    '2026-12-18T10:00Z',
  ]);
  const { responsesPerDay } = await fetchAnalytics(owner, template, {
    startDate: '2026-12-15',
    endDate: '2026-12-31',
  });
  expect(responsesPerDay.map(day => day.responseCount)).toEqual([
    0, 1, 0, 1, 0, 0,
  ]);
});

test('a range of millennia lists at most a year before the first response', async () => {
  const template = await publishWithResponsesAt([CURRENT_TIME]);
  const { responsesPerDay, totalResponses } = await fetchAnalytics(
    owner,
    template,
    {
      startDate: '1000-01-01',
      endDate: '9999-12-31',
      timeZone: 'Asia/Tokyo',
    },
  );
  expect([totalResponses, responsesPerDay.length]).toEqual([1, 367]);
});
