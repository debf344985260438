import { createQuestion, type EditableQuestion } from './editableTemplate';
import type { PastedItem } from './pastedList';

/**
 * Returns the questions of an `insert` edit: a section per heading, and a copy of `prototype` per
 * other item. `followUp`, whose condition refers to `prototype`, is repeated after each copy.
 */
export function buildPastedQuestions(
  items: readonly PastedItem[],
  prototype: EditableQuestion,
  followUp: EditableQuestion | null,
): EditableQuestion[] {
  return items.flatMap(({ text, isHeading }) => {
    if (isHeading) {
      return { ...createQuestion('section'), label: text.replace(/:$/, '') };
    }
    const question = { ...prototype, label: text };
    return followUp
      ? [question, { ...followUp, label: `${followUp.label}: ${text}` }]
      : question;
  });
}
