import { countQuestions, formatCount } from '@inkfield/core';
import type { EditableQuestion } from './editableTemplate';
import type { Edit, EditResult } from './edits';

/** Returns a phrase such as "2 sections and 12 questions". */
export function describeQuestionCount(
  questions: readonly EditableQuestion[],
): string {
  const questionCount = countQuestions(questions);
  const sectionCount = questions.length - questionCount;
  return [
    sectionCount > 0 && formatCount(sectionCount, 'section'),
    questionCount > 0 && formatCount(questionCount, 'question'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns the message that offers Undo for `edit`, or '' for an edit whose whole effect is in view. */
export function describeEdit(
  edit: Edit,
  { inverse, removedConditionCount }: EditResult,
): string {
  return [
    edit.type === 'insert' &&
      edit.questions.length > 1 &&
      `Added ${describeQuestionCount(edit.questions)}.`,
    inverse?.type === 'restore' &&
      inverse.questions.length > 0 &&
      `Deleted ${describeQuestionCount(inverse.questions)}.`,
    removedConditionCount > 0 &&
      edit.type === 'move' &&
      'A condition can only use an earlier question.',
    removedConditionCount > 0 &&
      `Removed ${formatCount(removedConditionCount, 'condition')} that no longer applied.`,
  ]
    .filter(Boolean)
    .join(' ');
}
