import {
  groupAnswers,
  listVisibleQuestions,
  type Answer,
  type Question,
} from '@inkfield/core';

/**
 * Returns the indexes of the `questions` that conditions hid, or null if there are none.
 * They are stored at submit, so that analytics need not evaluate conditions in SQL.
 */
export function listHiddenQuestionIndexes(
  questions: readonly Question[],
  answers: readonly Answer[],
): number[] | null {
  const visibleQuestions = new Set(
    listVisibleQuestions(questions, groupAnswers(answers)),
  );
  return visibleQuestions.size === questions.length
    ? null
    : questions.flatMap((question, index) =>
        visibleQuestions.has(question) ? [] : index,
      );
}
