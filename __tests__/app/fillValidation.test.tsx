import { getConditionValueKind, LIMITS, QUESTION_RULES } from '@inkfield/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { capture } from '../../src/platform/native/capture';
import { publishTemplate, signUpOwner } from '../../test/apiClient';
import { queuePickedFiles } from '../../test/app/capture';
import { deviceStorage } from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import { fillField } from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { createJpeg } from '../../test/mediaUpload';

const CONDITION_VALUES = {
  option: 'Worn',
  number: 2,
  date: '2027-03-14',
  text: 'a',
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(
      'a',
      ' ',
      '\0',
      '\r\n',
      '\uD83D',
      '\uDE00',
      '\u200B',
      '\\',
      '"',
    ),
  }),
  fc.integer({ min: -2, max: 12 }).map(String),
  fc.double().map(String),
  fc.constantFrom(
    '1,5',
    '1.234,5',
    ' 4 ',
    '١٢',
    '-0',
    '1e308',
    '9'.repeat(400),
  ),
  fc.constantFrom(
    ...[LIMITS.nameLength, LIMITS.shortTextLength].flatMap(length => [
      `${'😀'.repeat(length)} \0`,
      'a'.repeat(length + 1),
    ]),
  ),
);

const questionArbitrary = fc.record({
  definition: fc.constantFrom(
    { type: 'shortText' },
    { type: 'longText' },
    { type: 'number' },
    { type: 'number', minValue: 0, maxValue: 10 },
    { type: 'singleChoice', allowOther: true },
    { type: 'multiChoice', allowOther: true },
    { type: 'rating', ratingMax: 3 },
    { type: 'date' },
    { type: 'photo', maxPhotoCount: 2 },
    { type: 'section' },
  ),
  isRequired: fc.nat(3).map(number => number === 2),
  sourceIndex: fc.nat(6),
  operatorIndex: fc.nat(5),
});

function buildQuestions(specifications) {
  const questions = [];
  for (const {
    definition,
    isRequired,
    sourceIndex,
    operatorIndex,
  } of specifications) {
    const source = questions[sourceIndex];
    const operators = source
      ? QUESTION_RULES[source.type].conditionOperators
      : [];
    const operator = operators[operatorIndex % operators.length];
    questions.push(
      buildQuestion(definition.type, {
        ...definition,
        required: isRequired && definition.type !== 'section',
        visibilityCondition: operator && {
          questionId: source.id,
          operator,
          value: CONDITION_VALUES[getConditionValueKind(source)],
        },
      }),
    );
  }
  return [...questions, buildQuestion('shortText')];
}

/** Uses one of the controls on screen. Dates and photos arrive as their system pickers deliver them. */
async function applyInteraction({ controlIndex, text, dateValue }) {
  const actions = [
    ...screen
      .queryAllByLabelText(/Text question|number question|own answer|caption/i)
      .map(input => () => fireEvent.changeText(input, text)),
    ...screen
      .queryAllByRole(/^(radio|checkbox)$/)
      .map(control => () => fireEvent.press(control)),
    ...screen
      .queryAllByText('A date question')
      .map(label => () => fireEvent(label, 'change', [{ dateValue }])),
    ...screen.queryAllByText('A photo question').map(label => async () => {
      queuePickedFiles({
        content: await createJpeg({ width: 16, height: 16 }),
      });
      const [file] = await capture.openLibrary('photo', 1);
      const localMedia = await file.storeMedia();
      await fireEvent(label, 'change', [
        { mediaId: localMedia.id, localMedia, textValue: text },
      ]);
    }),
  ];
  await actions[controlIndex % actions.length]();
}

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

test('whatever the Fill screen lets through, the server accepts', async () => {
  const owner = await signUpOwner(server);
  const outcomes = [];
  await fc.assert(
    fc.asyncProperty(
      fc.array(questionArbitrary, { minLength: 2, maxLength: 7 }),
      fc.array(
        fc.record({
          controlIndex: fc.nat(1000),
          text: textArbitrary,
          dateValue: fc.constantFrom(
            '0001-01-01',
            '2027-03-14',
            '2028-02-29',
            '9999-12-31',
          ),
        }),
        { minLength: 6, maxLength: 14 },
      ),
      fc.option(textArbitrary, { nil: '', freq: 2 }),
      async (specifications, interactions, respondentName) => {
        const template = await publishTemplate(
          owner,
          buildTemplateInput(buildQuestions(specifications)),
        );
        await deviceStorage.clear();
        await renderApp(server, { path: `/f/${template.shareSlug}` });
        await fillField('Your name (optional)', respondentName);
        for (const interaction of interactions) {
          await applyInteraction(interaction);
        }
        await fireEvent.press(screen.getByText('Submit'));
        const outcome = await waitFor(
          () =>
            screen.queryByText('Submit')
              ? screen.getAllByRole('alert') && 'Blocked'
              : screen.getByText(/^Response (submitted|not sent|pending)$/)
                  .props.children,
          { interval: 10 },
        );
        expect(['Blocked', 'Response submitted']).toContain(outcome);
        outcomes.push(outcome);
        await screen.unmount();
      },
    ),
    { seed: 7, numRuns: 100, endOnFailure: true },
  );
  expect(outcomes).toContain('Blocked');
  expect(
    outcomes.filter(outcome => outcome !== 'Blocked').length,
  ).toBeGreaterThan(30);
}, 300_000);
