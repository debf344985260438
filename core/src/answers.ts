import { QUESTION_RULES } from './questions/registry';
import type {
  Answer,
  InputValue,
  RecordAnswer,
  ResponseRecord,
  ValuesByQuestionId,
} from './types/response';
import type { Question } from './types/template';
import { normalizeValues } from './values';
import { listVisibleQuestions } from './visibility';

export interface AnswerError {
  questionId: string;
  message: string;
}

export interface AnswerValidation {
  /** The normalized answers of the visible questions, in question order. */
  answers: Answer[];
  errors: AnswerError[];
}

function validateNormalizedValues(
  question: Question,
  values: readonly InputValue[],
): string | null {
  if (values.length === 0) {
    return question.required ? 'This question needs an answer.' : null;
  }
  const { maxPhotoCount = 1 } = question;
  if (values.length > maxPhotoCount) {
    return maxPhotoCount === 1
      ? 'This question takes one answer.'
      : `Add at most ${maxPhotoCount} photos.`;
  }
  const rules = QUESTION_RULES[question.type];
  return (
    values.map(value => rules.validateValue(value, question)).find(Boolean) ??
    null
  );
}

/** Returns the message for a visible `question` whose `values` cannot be submitted, or null. */
export function validateAnswer(
  question: Question,
  values: readonly InputValue[],
): string | null {
  return validateNormalizedValues(question, normalizeValues(values));
}

/** The validator of both the Fill screen and the server. Answers of hidden questions are dropped. */
export function validateAnswers(
  questions: readonly Question[],
  valuesByQuestionId: ValuesByQuestionId,
): AnswerValidation {
  const validation: AnswerValidation = { answers: [], errors: [] };
  for (const question of listVisibleQuestions(questions, valuesByQuestionId)) {
    const questionId = question.id;
    const values = normalizeValues(valuesByQuestionId[questionId]);
    const message = validateNormalizedValues(question, values);
    if (message) {
      validation.errors.push({ questionId, message });
    } else {
      validation.answers.push(
        ...values.map(value => ({ questionId, ...value })),
      );
    }
  }
  return validation;
}

export function groupAnswers<Item extends Answer>(
  answers: readonly Item[],
): ValuesByQuestionId<Item> {
  const answersByQuestionId: Record<string, Item[] | undefined> = {};
  for (const answer of answers) {
    (answersByQuestionId[answer.questionId] ??= []).push(answer);
  }
  return answersByQuestionId;
}

export interface RecordEntry {
  question: Question;
  answers: readonly RecordAnswer[];
  /** What stands in for a missing answer; null if there is an answer or `question` is a section. */
  placeholder: string | null;
}

/** Returns every question that the responder was shown, with its answers. */
export function listRecordEntries(
  record: Pick<ResponseRecord, 'questions' | 'answers'>,
): RecordEntry[] {
  const answersByQuestionId = groupAnswers(record.answers);
  return listVisibleQuestions(record.questions, answersByQuestionId).map(
    question => {
      const answers = answersByQuestionId[question.id] ?? [];
      const isUnanswered = answers.length === 0 && question.type !== 'section';
      return {
        question,
        answers,
        placeholder: isUnanswered ? 'Not answered' : null,
      };
    },
  );
}
