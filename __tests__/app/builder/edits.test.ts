import { randomUUID } from 'node:crypto';
import {
  exceedsQuestionLimit,
  getConditionValueKind,
  QUESTION_RULES,
  QUESTION_TYPES,
  validateQuestions,
} from '@inkfield/core';
import { parseQuestions, templateSchema } from '@inkfield/core/schemas';
import * as fc from 'fast-check';
import { createCondition } from '../../../src/builder/model/conditions';
import {
  buildSaveRequest,
  convertToEditable,
} from '../../../src/builder/model/conversion';
import { createQuestion } from '../../../src/builder/model/editableTemplate';
import { applyEdit } from '../../../src/builder/model/edits';
import {
  createDuplicateEdit,
  createMoveEdit,
  createRemoveEdit,
} from '../../../src/builder/model/groupEdits';
import {
  appendOptions,
  setOptionTexts,
} from '../../../src/builder/model/options';
import { STARTERS } from '../../../src/builder/starters';
import { buildQuestion, buildTemplateInput } from '../../../test/factories';

const walls = buildQuestion('singleChoice', { label: 'Walls' });
const savedQuestions = [
  buildQuestion('section', { label: 'Kitchen' }),
  walls,
  buildQuestion('photo', {
    label: 'Damage',
    maxPhotoCount: 3,
    visibilityCondition: {
      questionId: walls.id,
      operator: 'equals',
      value: 'Damaged',
    },
  }),
  buildQuestion('section', { label: 'Meters' }),
  buildQuestion('number', { label: 'Gas', minValue: -0.125, maxValue: 1500 }),
];
const { template: initialTemplate, questionIds } = convertToEditable(
  buildTemplateInput(savedQuestions),
);
const WALLS_KEY = 1;

function listQuestions(template) {
  return buildSaveRequest(template, questionIds, randomUUID).input.questions;
}

function listLabels(template) {
  return template.questions.map(({ label }) => label);
}

function updateWalls(template, changes) {
  return applyEdit(template, { type: 'update', key: WALLS_KEY, changes });
}

test('an unedited template is saved as it was loaded', () => {
  expect(listQuestions(initialTemplate)).toMatchObject(savedQuestions);
});

test('a condition follows its option through blank and repeated text', () => {
  let template = initialTemplate;
  for (const text of ['Dam', '', 'Wor', 'Worn', 'Worn ', 'Worn out']) {
    const changes = setOptionTexts(template.questions[1], 2, [text]);
    ({ template } = updateWalls(template, changes));
  }
  expect(listQuestions(template)[2].visibilityCondition.value).toBe('Worn out');
});

test('another type gets a new ID, and the saved type gets its ID back', () => {
  const { template } = updateWalls(initialTemplate, { type: 'multiChoice' });
  const [, source, dependent] = listQuestions(template);
  expect(source.id).not.toBe(walls.id);
  expect(dependent.visibilityCondition).toEqual({
    questionId: source.id,
    operator: 'includes',
    value: 'Damaged',
  });

  const reverted = updateWalls(template, { type: 'singleChoice' });
  expect(listQuestions(reverted.template)).toMatchObject(savedQuestions);
});

test.each([
  ['deleting the source', { type: 'remove', keys: [WALLS_KEY] }],
  [
    'moving the source down',
    createMoveEdit(initialTemplate.questions, 1, 'down'),
  ],
  [
    'retyping the source',
    { type: 'update', key: WALLS_KEY, changes: { type: 'date' } },
  ],
  [
    'removing the option',
    {
      type: 'update',
      key: WALLS_KEY,
      changes: { options: initialTemplate.questions[1].options.slice(0, 2) },
    },
  ],
])(
  '%s removes the condition, and Undo restores it without losing later typing',
  (_name, edit) => {
    const { template, inverse, removedConditionCount } = applyEdit(
      initialTemplate,
      edit,
    );
    expect(removedConditionCount).toBe(1);

    const typing = { type: 'update', key: 4, changes: { label: 'Water' } };
    expect(
      applyEdit(applyEdit(template, typing).template, inverse).template,
    ).toEqual(applyEdit(initialTemplate, typing).template);
  },
);

test('the copy of a section has conditions on its own questions', () => {
  const { template } = applyEdit(
    initialTemplate,
    createDuplicateEdit(initialTemplate.questions, 0),
  );
  const questions = listQuestions(template);
  expect(listLabels(template).slice(3, 7)).toEqual([
    'Kitchen',
    'Walls',
    'Damage',
    'Meters',
  ]);
  expect(questions[2].visibilityCondition.questionId).toBe(walls.id);
  expect(questions[4].id).not.toBe(walls.id);
  expect(questions[5].visibilityCondition.questionId).toBe(questions[4].id);
});

test.each([
  [0, 'down'],
  [3, 'up'],
])(
  'the section at index %i moves %s with its questions',
  (index, direction) => {
    const { template } = applyEdit(
      initialTemplate,
      createMoveEdit(initialTemplate.questions, index, direction),
    );
    expect(listLabels(template).join()).toBe('Meters,Gas,Kitchen,Walls,Damage');
  },
);

test('a question added after a delete does not take the deleted ID', () => {
  const { template } = applyEdit(initialTemplate, {
    type: 'remove',
    keys: [4],
  });
  const result = applyEdit(template, {
    type: 'insert',
    position: { index: 4 },
    questions: [createQuestion('number')],
  });
  expect(listQuestions(result.template)[4].id).not.toBe(savedQuestions[4].id);
});

test('pasted options fill the blank ones and skip repeats', () => {
  const list = setOptionTexts(createQuestion('singleChoice'), 0, ['Good']);
  const { options } = appendOptions(list, ['Good', 'Worn', 'Bad', 'Worn']);
  expect(options.map(({ text }) => text)).toEqual(['Good', 'Worn', 'Bad']);
});

const VALUE_TEXTS = { number: '3', date: '2027-03-14', text: 'x', option: '' };

function pickItem(items, seed) {
  return items[seed % items.length];
}

function buildRandomEdit(
  questions,
  undoStack,
  [editSeed, indexSeed, valueSeed],
) {
  const index = indexSeed % questions.length;
  const question = questions[index];
  const type = pickItem(QUESTION_TYPES, valueSeed);
  const position = { index: valueSeed % (questions.length + 1) };
  const insertion = {
    type: 'insert',
    position,
    questions: [createQuestion(type)],
  };
  if (!question) {
    return insertion;
  }
  const source = pickItem(questions, valueSeed);
  const optionIndex = valueSeed % question.options.length;
  const buildUpdate = changes => ({
    type: 'update',
    key: question.key,
    changes,
  });
  return pickItem(
    [
      () => insertion,
      () => undoStack.pop(),
      () => createDuplicateEdit(questions, index),
      () => createRemoveEdit(questions, index),
      () =>
        createMoveEdit(questions, index, pickItem(['up', 'down'], valueSeed)),
      () => ({ type: 'move', keys: [question.key], position }),
      () => buildUpdate({ type }),
      () =>
        buildUpdate({ options: question.options.toSpliced(optionIndex, 1) }),
      () => buildUpdate(setOptionTexts(question, optionIndex, ['', 'Good'])),
      () =>
        buildUpdate({
          condition: {
            ...createCondition(source),
            operator:
              pickItem(
                QUESTION_RULES[source.type].conditionOperators,
                indexSeed,
              ) ?? 'isAnswered',
            valueText: VALUE_TEXTS[getConditionValueKind(source)],
          },
        }),
    ],
    editSeed,
  )();
}

test('any sequence of edits leaves IDs unique and conditions valid', () => {
  const seedArbitrary = fc.nat(1000);
  const stepArbitrary = fc.tuple(seedArbitrary, seedArbitrary, seedArbitrary);
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
      steps => {
        let template = initialTemplate;
        const undoStack = [];
        for (const step of steps) {
          const edit = buildRandomEdit(template.questions, undoStack, step);
          if (!edit) {
            continue;
          }
          const result = applyEdit(template, edit);
          ({ template } = result);
          if (result.inverse && !edit.conditions) {
            undoStack.push(result.inverse);
          }
          const questions = listQuestions(template);
          expect(
            validateQuestions(questions).filter(({ field }) =>
              ['id', 'visibilityCondition'].includes(field),
            ),
          ).toEqual([]);
          expect(
            questions.map(question => !!question.visibilityCondition),
          ).toEqual(template.questions.map(question => !!question.condition));
        }
      },
    ),
    { seed: 20270108, numRuns: 200 },
  );
});

test.each(STARTERS)(
  '$title is valid on the free plan, with a section, a condition and a photo',
  starter => {
    const { input } = buildSaveRequest(
      convertToEditable(starter).template,
      {},
      randomUUID,
    );
    const questions = parseQuestions(
      templateSchema.validateSync(input).questions,
    );
    const countConditions = items =>
      items.filter(question => question.visibilityCondition).length;

    expect(exceedsQuestionLimit('free', [], questions)).toBe(false);
    expect(questions.map(({ type }) => type)).toEqual(
      expect.arrayContaining(['section', 'photo']),
    );
    expect(countConditions(questions)).toBeGreaterThan(0);
    expect(countConditions(questions)).toBe(countConditions(starter.questions));
  },
);
