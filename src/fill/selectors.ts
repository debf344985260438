import {
  isAnswered,
  LIMITS,
  listVisibleQuestions,
  normalizeText,
  validateAnswer,
  validateTextLength,
  type Question,
} from '@inkfield/core';
import { lruMemoize } from '@reduxjs/toolkit';
import type { DraftValue } from '../questions/types';
import type { LocalResponse } from '../queue/localResponse';
import { selectResponse } from '../queue/selectors';
import type { ScrollRequest } from './editorSlice';
import type { Editor, FillRootState } from './types';

const EMPTY_VALUES: LocalResponse['values'] = {};
const EMPTY_VALUE_LIST: readonly DraftValue[] = [];

/** Returns undefined until the first change. */
export function selectEditorResponse(
  state: FillRootState,
  { editorId }: Pick<Editor, 'editorId'>,
): LocalResponse | undefined {
  return selectResponse(state, state.editors[editorId]?.responseId);
}

interface FormProgress {
  visibleQuestions: ReadonlySet<Question>;
  questionCount: number;
  answeredCount: number;
}

// Every question reads this after each change. Several Fill screens can be in the stack at once.
const computeProgress = lruMemoize(
  (questions: Question[], values: LocalResponse['values']): FormProgress => {
    const visibleQuestions = listVisibleQuestions(questions, values);
    const inputs = visibleQuestions.filter(({ type }) => type !== 'section');
    return {
      visibleQuestions: new Set(visibleQuestions),
      questionCount: inputs.length,
      answeredCount: inputs.filter(({ id }) => isAnswered(values[id])).length,
    };
  },
  { maxSize: 4 },
);

export function selectValues(
  state: FillRootState,
  editor: Editor,
): LocalResponse['values'] {
  return selectEditorResponse(state, editor)?.values ?? EMPTY_VALUES;
}

export function selectProgress(
  state: FillRootState,
  editor: Editor,
): FormProgress {
  return computeProgress(editor.form.questions, selectValues(state, editor));
}

interface QuestionState {
  values: readonly DraftValue[];
  error: string | null;
  scrollRequest: ScrollRequest | null;
}

/** Returns null while a condition hides `question`. */
export function selectQuestionState(
  state: FillRootState,
  editor: Editor,
  question: Question,
): QuestionState | null {
  if (!selectProgress(state, editor).visibleQuestions.has(question)) {
    return null;
  }
  const { isValidated, scrollRequest } = state.editors[editor.editorId] ?? {};
  const response = selectEditorResponse(state, editor);
  const values = response?.values[question.id] ?? EMPTY_VALUE_LIST;
  const refusal = response?.failure?.details?.find(
    detail => detail.questionId === question.id,
  );
  return {
    values,
    error:
      refusal?.message ??
      (isValidated ? validateAnswer(question, values) : null),
    scrollRequest:
      scrollRequest?.questionId === question.id ? scrollRequest : null,
  };
}

export function validateRespondentName(respondentName = ''): string | null {
  return validateTextLength(normalizeText(respondentName), LIMITS.nameLength);
}
