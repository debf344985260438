import {
  DEFAULT_RATING_MAX,
  LIMITS,
  type ConditionOperator,
  type QuestionType,
  type TemplateKind,
} from '@inkfield/core';

export interface EditableOption {
  /** Unique within the question, and never reused. */
  key: number;
  text: string;
}

export interface EditableCondition {
  sourceKey: number;
  /** The type of the source that `operator` and the value were chosen for. */
  sourceType: QuestionType;
  operator: ConditionOperator;
  /** A key, because text that is being typed can be empty or equal another option's. */
  optionKey: number;
  /** The number, date or text to compare with, as typed. */
  valueText: string;
}

/** Holds the settings of every type, so that a change of type and back loses nothing. */
export interface EditableQuestion {
  /** Unique within the template, and never reused. IDs are assigned on Save. */
  key: number;
  type: QuestionType;
  label: string;
  required: boolean;
  helpText: string;
  options: EditableOption[];
  nextOptionKey: number;
  allowOther: boolean;
  ratingMax: number;
  maxPhotoCount: number;
  /** As typed. */
  minValue: string;
  maxValue: string;
  condition: EditableCondition | null;
}

export type QuestionChanges = Partial<Omit<EditableQuestion, 'key'>>;

export interface TemplateDetails {
  kind: TemplateKind;
  title: string;
  description: string;
}

export interface EditableTemplate extends TemplateDetails {
  questions: EditableQuestion[];
  nextQuestionKey: number;
}

export function createQuestion(type: QuestionType, key = 0): EditableQuestion {
  return {
    key,
    type,
    label: '',
    required: false,
    helpText: '',
    options: Array.from({ length: LIMITS.minOptionCount }, (_, optionKey) => ({
      key: optionKey,
      text: '',
    })),
    nextOptionKey: LIMITS.minOptionCount,
    allowOther: false,
    ratingMax: DEFAULT_RATING_MAX,
    maxPhotoCount: 1,
    minValue: '',
    maxValue: '',
    condition: null,
  };
}

/** Returns the question at `index`, or the section at `index` followed by its questions. */
export function getQuestionGroup(
  questions: readonly EditableQuestion[],
  index: number,
): EditableQuestion[] {
  if (questions[index]?.type !== 'section') {
    return questions.slice(index, index + 1);
  }
  const endIndex = questions.findIndex(
    ({ type }, otherIndex) => otherIndex > index && type === 'section',
  );
  return questions.slice(index, endIndex < 0 ? undefined : endIndex);
}
