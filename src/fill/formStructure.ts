import type { FormDefinition, Question } from '@inkfield/core';

export const ESTIMATED_QUESTION_HEIGHT = 180;

const MAX_SHORT_FORM_LENGTH = 10;

/** A long form shows its progress and its sections in a toolbar. */
export function isLongForm({ questions }: FormDefinition): boolean {
  return questions.length > MAX_SHORT_FORM_LENGTH;
}

export interface QuestionGroup {
  key: string;
  questions: Question[];
}

/** Splits `questions` into the units that a layout renders or hydrates together. */
export function groupQuestions(
  questions: readonly Question[],
  groupSize: number,
): QuestionGroup[] {
  return questions.flatMap(({ id }, index) =>
    index % groupSize === 0
      ? { key: id, questions: questions.slice(index, index + groupSize) }
      : [],
  );
}
