import { getQuestionGroup, type EditableQuestion } from './editableTemplate';
import type { Edit } from './edits';

// In these edits, a section stands for its heading and its questions.

export function createDuplicateEdit(
  questions: readonly EditableQuestion[],
  index: number,
): Edit {
  const group = getQuestionGroup(questions, index);
  return {
    type: 'insert',
    position: { index: index + group.length },
    questions: group,
  };
}

export function createRemoveEdit(
  questions: readonly EditableQuestion[],
  index: number,
): Edit {
  const keys = getQuestionGroup(questions, index).map(({ key }) => key);
  return { type: 'remove', keys };
}

/** Moves a question past its neighbour, or a section past the adjacent section. Null if there is none. */
export function createMoveEdit(
  questions: readonly EditableQuestion[],
  index: number,
  direction: 'up' | 'down',
): Edit | null {
  const keys = getQuestionGroup(questions, index).map(({ key }) => key);
  const isSection = questions[index]?.type === 'section';
  if (direction === 'up') {
    const targetIndex = questions.findLastIndex(
      ({ type }, otherIndex) =>
        otherIndex < index && (!isSection || type === 'section'),
    );
    return targetIndex < 0
      ? null
      : { type: 'move', keys, position: { index: targetIndex } };
  }
  const nextGroup = getQuestionGroup(questions, index + keys.length);
  const distance = isSection ? nextGroup.length : 1;
  return nextGroup.length === 0
    ? null
    : { type: 'move', keys, position: { index: index + distance } };
}
