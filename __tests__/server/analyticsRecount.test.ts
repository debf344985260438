import * as fc from 'fast-check';
import {
  fetchAnalytics,
  publishSurvey,
  replaceQuestions,
} from '../../test/analytics';
import { signUpPremiumOwner, submitAnswers } from '../../test/apiClient';
import { buildQuestion } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';

// The five days from this time include the end of daylight saving in the Americas.
const START_MS = Date.parse('2026-10-30T00:00Z');
const OPTIONS = ['Yes', 'No', 'Other', 'NULL', '{"a, b"}', '$1 \\', '3'];

let server;
let owner;
let clockMs = START_MS;
beforeAll(async () => {
  server = await startFakeServer({
    dependencies: { clock: { now: () => new Date(clockMs) } },
  });
  owner = await signUpPremiumOwner(server);
});
afterAll(() => server.stop());

const makeOptional = arbitrary =>
  fc.option(arbitrary, { nil: undefined, freq: 3 });

const versionArbitrary = fc
  .record({
    options: fc.shuffledSubarray(OPTIONS, { minLength: 2 }),
    allowOther: fc.boolean(),
    ratingMax: fc.integer({ min: 3, max: 10 }),
    hasNumber: fc.boolean(),
  })
  .chain(({ options, allowOther, ratingMax, hasNumber }) => {
    const otherText = fc.constantFrom(
      undefined,
      allowOther ? 'Yes' : undefined,
    );
    const response = fc.record({
      minute: fc.nat(5 * 24 * 60),
      single: fc.oneof(
        fc.record({
          choiceValues: fc.subarray(options, { minLength: 1, maxLength: 1 }),
        }),
        fc.record({ textValue: otherText }),
      ),
      multi: fc.record({
        choiceValues: fc.shuffledSubarray(options),
        textValue: otherText,
      }),
      rating: fc.record({
        numberValue: makeOptional(fc.integer({ min: 1, max: ratingMax })),
      }),
      number: fc.record({
        numberValue: makeOptional(fc.integer().map(value => value / 1000)),
      }),
      text: fc.record({ textValue: makeOptional(fc.constant('Too slow')) }),
    });
    return fc.record({
      settings: fc.constant({ options, allowOther, ratingMax, hasNumber }),
      responses: fc.array(response, { minLength: 1, maxLength: 10 }),
    });
  });

const filterArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'UTC',
    'America/Los_Angeles',
    'America/Havana',
    'Asia/Katmandu',
    'Pacific/Kiritimati',
  ),
  startDate: fc.constantFrom(undefined, '2026-10-30', '2026-11-01'),
  endDate: fc.constantFrom(undefined, '2026-11-01', '2026-11-03'),
  selection: makeOptional(
    fc.oneof(
      fc.tuple(
        fc.constantFrom('single', 'multi'),
        makeOptional(fc.constantFrom(...OPTIONS)),
      ),
      fc.tuple(fc.constant('rating'), fc.constantFrom('1', '2', '3')),
    ),
  ),
});

function listQuestions(
  { single, multi, rating, number, section, text },
  { options, allowOther, ratingMax, hasNumber },
) {
  return [
    { ...single, options, allowOther },
    { ...multi, options, allowOther },
    { ...rating, ratingMax },
    ...(hasNumber ? [number] : []),
    {
      ...section,
      visibilityCondition: {
        questionId: rating.id,
        operator: 'lessThan',
        value: 3,
      },
    },
    text,
  ];
}

function isAsked(response, name) {
  if (name === 'text') {
    return response.rating.numberValue < 3;
  }
  return name !== 'number' || response.settings.hasNumber;
}

/** An undefined `choice` stands for "Other". */
function hasChoice({ choiceValues = [], numberValue, textValue }, choice) {
  return choice === undefined
    ? !!textValue
    : [...choiceValues, String(numberValue)].includes(choice);
}

function assertQuestionMatches(actual, name, responses) {
  const askedValues = responses
    .filter(response => isAsked(response, name))
    .map(response => response[name]);
  const values = askedValues.filter(
    value =>
      value.textValue ||
      value.choiceValues?.length ||
      value.numberValue !== undefined,
  );
  expect(actual).toMatchObject({
    answerCount: values.length,
    skippedCount: askedValues.length - values.length,
    notAskedCount: responses.length - askedValues.length,
  });

  const numbers = values.flatMap(value => value.numberValue ?? []);
  if (numbers.length > 0) {
    expect(actual).toMatchObject({
      min: Math.min(...numbers),
      max: Math.max(...numbers),
    });
    expect(actual.mean).toBeCloseTo(
      numbers.reduce((sum, number) => sum + number) / numbers.length,
      6,
    );
  }

  const countChoice = choice =>
    values.filter(value => hasChoice(value, choice)).length;
  const ratings = Array.from({ length: 10 }, (_, index) => String(index + 1));
  const possibleChoices = { single: OPTIONS, multi: OPTIONS, rating: ratings }[
    name
  ];
  if (possibleChoices) {
    const actualCounts = new Map(
      actual.choices.map(choice => [choice.value, choice.responseCount]),
    );
    expect(
      possibleChoices.map(choice => actualCounts.get(choice) ?? 0),
    ).toEqual(possibleChoices.map(countChoice));
    expect(actual.otherCount ?? 0).toBe(countChoice(undefined));
  }
}

async function submitVersions(questions, versions) {
  let template;
  for (const { settings, responses } of versions) {
    const versionQuestions = listQuestions(questions, settings);
    template = await (template
      ? replaceQuestions(owner, template, versionQuestions)
      : publishSurvey(owner, versionQuestions));
    for (const response of responses) {
      clockMs = START_MS + response.minute * 60_000;
      await submitAnswers(
        server,
        template,
        versionQuestions
          .filter(({ label }) => response[label])
          .map(({ id, label }) => ({ questionId: id, ...response[label] })),
      );
    }
  }
  return template;
}

async function assertRecountMatches(versions, filters) {
  const types = {
    single: 'singleChoice',
    multi: 'multiChoice',
    rating: 'rating',
    number: 'number',
    section: 'section',
    text: 'shortText',
  };
  const questions = Object.fromEntries(
    Object.entries(types).map(([label, type]) => [
      label,
      buildQuestion(type, { label }),
    ]),
  );
  const template = await submitVersions(questions, versions);
  const allResponses = versions.flatMap(({ settings, responses }) =>
    responses.map(response => ({ ...response, settings })),
  );

  for (const {
    selection: [filterName, filterValue] = [],
    ...range
  } of filters) {
    const { timeZone, startDate = '0', endDate = '9' } = range;
    const getDate = ({ minute }) =>
      new Date(START_MS + minute * 60_000).toLocaleDateString('sv', {
        timeZone,
      });
    const responses = allResponses.filter(
      response =>
        getDate(response) >= startDate &&
        getDate(response) <= endDate &&
        (!filterName || hasChoice(response[filterName], filterValue)),
    );
    const analytics = await fetchAnalytics(owner, template, {
      ...range,
      filterQuestionId: questions[filterName]?.id,
      filterValue,
    });

    expect(analytics.totalResponses).toBe(responses.length);
    expect(
      analytics.responsesPerDay.flatMap(day =>
        Array(day.responseCount).fill(day.date),
      ),
    ).toEqual(responses.map(getDate).sort());
    expect(analytics.questions).toHaveLength(
      versions.some(version => version.settings.hasNumber) ? 5 : 4,
    );
    for (const question of analytics.questions) {
      assertQuestionMatches(question, question.label, responses);
    }
  }
}

test('analytics agrees with a plain recount, across versions, conditions, time zones and filters', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(versionArbitrary, { minLength: 1, maxLength: 3 })),
      fc.noBias(fc.array(filterArbitrary, { minLength: 6, maxLength: 6 })),
      assertRecountMatches,
    ),
    { seed: 11, numRuns: 25 },
  ));
