import { validateCondition } from './conditions';
import { LIMITS } from './limits';
import { DEFAULT_RATING_MAX } from './questions/rating';
import { QUESTION_RULES } from './questions/registry';
import { normalizeText, validateTextLength } from './text';
import type {
  QuestionInput,
  QuestionSettings,
  VisibilityCondition,
} from './types/template';

function normalizeCondition({
  questionId,
  operator,
  value,
}: VisibilityCondition): VisibilityCondition {
  const normalizedValue =
    typeof value === 'string' ? normalizeText(value) : value;
  return {
    questionId: questionId.toLowerCase(),
    operator,
    value: operator === 'isAnswered' ? undefined : normalizedValue,
  };
}

/** Returns `question` with normalized text, and with only the settings that its type uses. */
export function normalizeQuestion(question: QuestionInput): QuestionInput {
  const { settingNames } = QUESTION_RULES[question.type];
  const settings: QuestionSettings = {
    ...question,
    options: (question.options ?? []).map(normalizeText),
    ratingMax: question.ratingMax ?? DEFAULT_RATING_MAX,
  };
  return {
    id: question.id?.toLowerCase(),
    type: question.type,
    label: normalizeText(question.label),
    required: question.required && question.type !== 'section',
    helpText: normalizeText(question.helpText ?? '') || undefined,
    visibilityCondition:
      question.visibilityCondition &&
      normalizeCondition(question.visibilityCondition),
    ...Object.fromEntries(settingNames.map(name => [name, settings[name]])),
  };
}

function validateOptions(options: readonly string[]): string | null {
  if (
    options.length < LIMITS.minOptionCount ||
    options.length > LIMITS.maxOptionCount
  ) {
    return `Give from ${LIMITS.minOptionCount} to ${LIMITS.maxOptionCount} options.`;
  }
  if (options.includes('')) {
    return 'Fill in or remove the empty options.';
  }
  const duplicate = options
    .map(option => option.normalize())
    .find((option, index, allOptions) => allOptions.indexOf(option) < index);
  if (duplicate !== undefined) {
    return `“${duplicate}” is listed twice.`;
  }
  return (
    options
      .map(option => validateTextLength(option, LIMITS.optionLength))
      .find(Boolean) ?? null
  );
}

function validateInteger(
  value: number | undefined,
  min: number,
  max: number,
): string | null {
  return value === undefined ||
    (Number.isInteger(value) && value >= min && value <= max)
    ? null
    : `Enter a whole number from ${min} to ${max}.`;
}

function validateBound(value: number | undefined): string | null {
  return Number.isNaN(value) ? 'Enter a number, or leave this empty.' : null;
}

export interface QuestionError {
  index: number;
  field: keyof QuestionInput;
  message: string;
}

/** Validates normalized `questions`, for both the builder and the server. */
export function validateQuestions(
  questions: readonly QuestionInput[],
): QuestionError[] {
  const earlierQuestions = new Map<string | undefined, QuestionInput>();
  return questions.flatMap((question, index) => {
    const { id, label, options, visibilityCondition: condition } = question;
    const { minValue = -Infinity, maxValue = Infinity } = question;
    const results: [keyof QuestionInput, string | null | undefined][] = [
      [
        'id',
        id && earlierQuestions.has(id) ? 'Two questions have this ID.' : null,
      ],
      [
        'label',
        label
          ? validateTextLength(label, LIMITS.labelLength)
          : 'Enter a label.',
      ],
      [
        'helpText',
        validateTextLength(question.helpText, LIMITS.helpTextLength),
      ],
      ['options', options && validateOptions(options)],
      [
        'ratingMax',
        validateInteger(
          question.ratingMax,
          LIMITS.minRatingMax,
          LIMITS.maxRatingMax,
        ),
      ],
      [
        'maxPhotoCount',
        validateInteger(question.maxPhotoCount, 1, LIMITS.maxPhotoCount),
      ],
      ['minValue', validateBound(minValue)],
      [
        'maxValue',
        maxValue < minValue
          ? 'The maximum is below the minimum.'
          : validateBound(maxValue),
      ],
      [
        'visibilityCondition',
        condition &&
          validateCondition(
            condition,
            earlierQuestions.get(condition.questionId),
          ),
      ],
    ];
    earlierQuestions.set(id, question);
    return results.flatMap(([field, message]) =>
      message ? [{ index, field, message }] : [],
    );
  });
}
