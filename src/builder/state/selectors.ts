import { countQuestions } from '@inkfield/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { indexQuestions } from '../model/conversion';
import type { EditableQuestion } from '../model/editableTemplate';
import type { BuilderState } from './builderStore';

export function haveSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

const getQuestionsByKey = lruMemoize(indexQuestions);

export function selectQuestion(
  { template }: BuilderState,
  key: number | undefined,
): EditableQuestion | undefined {
  return getQuestionsByKey(template.questions).get(key);
}

export function selectQuestionKeys({ template }: BuilderState): number[] {
  return template.questions.map(({ key }) => key);
}

export function selectQuestionCount({ template }: BuilderState): number {
  return countQuestions(template.questions);
}

/** New questions go after the expanded card, or at the end. */
export function selectInsertionIndex({
  template: { questions },
  selection,
}: BuilderState): number {
  const index = questions.findIndex(({ key }) => key === selection?.key);
  return index < 0 ? questions.length : index + 1;
}
