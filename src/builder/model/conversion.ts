import {
  formatNumber,
  getConditionValueKind,
  normalizeQuestion,
  normalizeText,
  parseNumber,
  replaceQuestionIds,
  type ConditionValue,
  type Question,
  type QuestionInput,
  type TemplateInput,
} from '@inkfield/core';
import {
  createQuestion,
  type EditableCondition,
  type EditableQuestion,
  type EditableTemplate,
} from './editableTemplate';

/** The ID that the server knows for each local ID that has been saved. */
export type SavedQuestionIds = Readonly<Record<string, string | undefined>>;

/** Includes the type: answers keep their question's type, so another type is another question. */
export function getLocalId({ key, type }: EditableQuestion): string {
  return `${key}:${type.toLowerCase()}`;
}

export function indexQuestions(
  questions: readonly EditableQuestion[],
): ReadonlyMap<number | undefined, EditableQuestion> {
  return new Map(questions.map(question => [question.key, question]));
}

function formatValue(value: ConditionValue = ''): string {
  return typeof value === 'number' ? formatNumber(value) : value;
}

/** Returns NaN for text that is not a number, which `validateQuestions` reports. */
function parseOptionalNumber(text: string): number | undefined {
  return normalizeText(text) ? (parseNumber(text) ?? NaN) : undefined;
}

function getConditionValue(
  { optionKey, valueText }: EditableCondition,
  source: EditableQuestion,
): ConditionValue | undefined {
  switch (getConditionValueKind(source)) {
    case 'option':
      return source.options.find(({ key }) => key === optionKey)?.text;
    case 'number':
      return parseOptionalNumber(valueText) ?? NaN;
    default:
      return valueText;
  }
}

/** Returns `question` normalized, under its local ID. `source` is the question of its condition. */
export function convertToQuestion(
  question: EditableQuestion,
  source?: EditableQuestion,
): Question {
  const { condition } = question;
  return {
    ...normalizeQuestion({
      ...question,
      options: question.options.map(({ text }) => text),
      minValue: parseOptionalNumber(question.minValue),
      maxValue: parseOptionalNumber(question.maxValue),
      visibilityCondition:
        condition && source
          ? {
              questionId: getLocalId(source),
              operator: condition.operator,
              value: getConditionValue(condition, source),
            }
          : undefined,
    }),
    id: getLocalId(question),
  };
}

export function getDisplayLabel({ type, label }: EditableQuestion): string {
  return (
    normalizeText(label) ||
    (type === 'section' ? 'Untitled section' : 'Untitled question')
  );
}

export function fillPlaceholders(question: EditableQuestion): EditableQuestion {
  return {
    ...question,
    label: getDisplayLabel(question),
    options: question.options.map(({ key, text }, index) => ({
      key,
      text: normalizeText(text) || `Option ${index + 1}`,
    })),
  };
}

/** Like `convertToQuestion`, with a placeholder for each blank text and without repeated options. */
export function convertForDisplay(
  question: EditableQuestion,
  source?: EditableQuestion,
): Question {
  const { options, ...otherFields } = convertToQuestion(
    fillPlaceholders(question),
    source && fillPlaceholders(source),
  );
  return { ...otherFields, options: options && [...new Set(options)] };
}

/** Returns the request body for `template`, and `savedIds` with the IDs that the body adds. */
export function buildSaveRequest(
  { kind, title, description, questions }: EditableTemplate,
  savedIds: SavedQuestionIds,
  generateId: () => string,
): { input: TemplateInput; questionIds: SavedQuestionIds } {
  const questionsByKey = indexQuestions(questions);
  const idsByLocalId = new Map(
    questions
      .map(getLocalId)
      .map(localId => [localId, savedIds[localId] ?? generateId()]),
  );
  const localQuestions = questions.map(question =>
    convertToQuestion(
      question,
      questionsByKey.get(question.condition?.sourceKey),
    ),
  );
  return {
    input: {
      kind,
      title,
      description,
      questions: replaceQuestionIds(localQuestions, idsByLocalId),
    },
    questionIds: { ...savedIds, ...Object.fromEntries(idsByLocalId) },
  };
}

function convertToEditableQuestion(
  input: QuestionInput,
  key: number,
  source: EditableQuestion | undefined,
): EditableQuestion {
  const defaults = createQuestion(input.type, key);
  const condition = input.visibilityCondition;
  const options =
    input.options?.map((text, optionKey) => ({ key: optionKey, text })) ??
    defaults.options;
  return {
    ...defaults,
    label: input.label,
    required: input.required,
    helpText: input.helpText ?? '',
    options,
    nextOptionKey: options.length,
    allowOther: input.allowOther ?? defaults.allowOther,
    ratingMax: input.ratingMax ?? defaults.ratingMax,
    maxPhotoCount: input.maxPhotoCount ?? defaults.maxPhotoCount,
    minValue: formatValue(input.minValue),
    maxValue: formatValue(input.maxValue),
    condition:
      condition && source
        ? {
            sourceKey: source.key,
            sourceType: source.type,
            operator: condition.operator,
            optionKey:
              source.options.find(({ text }) => text === condition.value)
                ?.key ?? 0,
            valueText: formatValue(condition.value),
          }
        : null,
  };
}

export function convertToEditable({
  kind,
  title,
  description,
  questions: inputs,
}: Omit<TemplateInput, 'description'> & { description?: string | null }): {
  template: EditableTemplate;
  questionIds: SavedQuestionIds;
} {
  const questionsById = new Map<string | undefined, EditableQuestion>();
  const questionIds: Record<string, string | undefined> = {};
  const questions = inputs.map((input, key) => {
    const question = convertToEditableQuestion(
      input,
      key,
      questionsById.get(input.visibilityCondition?.questionId),
    );
    questionsById.set(input.id, question);
    questionIds[getLocalId(question)] = input.id;
    return question;
  });
  return {
    template: {
      kind,
      title,
      description: description ?? '',
      questions,
      nextQuestionKey: questions.length,
    },
    questionIds,
  };
}
