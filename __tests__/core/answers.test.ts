import {
  formatCalendarDate,
  LIMITS,
  listRecordEntries,
  listVisibleQuestions,
  validateAnswer,
  validateAnswers,
} from '@inkfield/core';
import { buildQuestion } from '../../test/factories';

describe('validateAnswer', () => {
  test.each([
    ['shortText', { textValue: ' \n\u200B ' }, /needs an answer/],
    [
      'shortText',
      { textValue: 'a'.repeat(1001) },
      /at most 1,000 characters. Remove 1\./,
    ],
    ['number', { inputText: '12abc' }, /Enter a number/],
    ['rating', { numberValue: 0 }, /from 1 to 5/],
    ['rating', { numberValue: 6 }, /from 1 to 5/],
    ['rating', { numberValue: 2.5 }, /from 1 to 5/],
    ['date', { dateValue: '2027-02-30' }, /complete date/],
    ['date', { dateValue: '0027-03-14' }, /four-digit year/],
    ['singleChoice', { choiceValues: ['Good', 'Worn'] }, /Choose one/],
    ['singleChoice', { choiceValues: ['Missing'] }, /options listed/],
    ['singleChoice', { textValue: 'My own' }, /options listed/],
    ['multiChoice', { choiceValues: ['Good', 'Good'] }, /at most once/],
    ['multiChoice', { choiceValues: [] }, /needs an answer/],
    ['photo', { textValue: 'A caption' }, /needs a photo/],
  ])('refuses case %#: a required %s question', (type, value, expected) => {
    expect(
      validateAnswer(buildQuestion(type, { required: true }), [value]),
    ).toMatch(expected);
  });

  test('accepts zero as a required number, and enforces a range', () => {
    const question = buildQuestion('number', {
      required: true,
      minValue: 0,
      maxValue: 10,
    });
    expect(validateAnswer(question, [{ numberValue: 0 }])).toBeNull();
    expect(validateAnswer(question, [{ numberValue: 10.5 }])).toBe(
      'Enter a number from 0 to 10.',
    );
  });

  test('counts an emoji at the length limit as one character', () => {
    const textValue = `${'a'.repeat(LIMITS.shortTextLength - 1)}😀`;
    expect(
      validateAnswer(buildQuestion('shortText'), [{ textValue }]),
    ).toBeNull();
  });
});

describe('visibility', () => {
  test.each([
    ['singleChoice', 'equals', 'Worn', { choiceValues: ['Worn'] }, true],
    ['singleChoice', 'equals', 'Worn', { textValue: 'Worn' }, false],
    ['singleChoice', 'notEquals', 'Worn', { choiceValues: ['Good'] }, true],
    ['singleChoice', 'notEquals', 'Worn', {}, false],
    [
      'multiChoice',
      'includes',
      'Worn',
      { choiceValues: ['Good', 'Worn'] },
      true,
    ],
    [
      'multiChoice',
      'equals',
      'Worn',
      { choiceValues: ['Good', 'Worn'] },
      false,
    ],
    ['number', 'greaterThan', 9, { numberValue: 10 }, true],
    ['number', 'lessThan', 1, { numberValue: 0 }, true],
    ['number', 'lessThan', 1, { inputText: 'abc' }, false],
    ['date', 'lessThan', '2027-03-14', { dateValue: '2027-03-13' }, true],
    ['shortText', 'equals', 'yes', { textValue: ' Yes ' }, true],
    ['shortText', 'includes', 'leak', { textValue: 'A Leaking tap' }, true],
    ['shortText', 'isAnswered', undefined, { textValue: '  ' }, false],
  ])('%s %s %j with %j is %s', (type, operator, value, answer, expected) => {
    const source = buildQuestion(type);
    const dependent = buildQuestion('photo', {
      visibilityCondition: { questionId: source.id, operator, value },
    });
    expect(
      listVisibleQuestions([source, dependent], {
        [source.id]: [answer],
      }).includes(dependent),
    ).toBe(expected);
  });

  const source = buildQuestion('singleChoice');
  const section = buildQuestion('section', {
    visibilityCondition: {
      questionId: source.id,
      operator: 'equals',
      value: 'Damaged',
    },
  });
  const sectionQuestion = buildQuestion('shortText', { required: true });
  const dependent = buildQuestion('photo', {
    required: true,
    visibilityCondition: {
      questionId: sectionQuestion.id,
      operator: 'isAnswered',
    },
  });
  const questions = [
    source,
    section,
    sectionQuestion,
    buildQuestion('section'),
    dependent,
    buildQuestion('date'),
  ];
  const sourceAnswer = { questionId: source.id, choiceValues: ['Good'] };

  test('a hidden question neither blocks Submit nor keeps its answer, and hiding cascades', () => {
    expect(
      validateAnswers(questions, {
        [source.id]: [sourceAnswer],
        [sectionQuestion.id]: [{ textValue: 'A dent' }],
      }),
    ).toEqual({ answers: [sourceAnswer], errors: [] });
  });

  test('a record omits hidden questions and marks skipped ones', () => {
    expect(
      listRecordEntries({ questions, answers: [sourceAnswer] }).map(
        entry => entry.placeholder,
      ),
    ).toEqual([null, null, 'Not answered']);
  });
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a date answer is the same day in %s',
  timeZone => {
    expect(
      formatCalendarDate('2027-03-14', { locale: 'en-GB', timeZone }),
    ).toBe('14 Mar 2027');
  },
);
