import { validateAnswers } from '@inkfield/core';
import type { DraftValue } from '../questions/types';
import {
  createServerIdentity,
  createSubmission,
  type Respondent,
} from '../queue/localResponse';
import { saveResponse, updateResponse } from '../queue/persistence';
import { answerChanged, draftStarted, runRequested } from '../queue/queueSlice';
import { releaseEditor } from './editorLifecycle';
import { editorUpdated } from './editorSlice';
import { selectEditorResponse, validateRespondentName } from './selectors';
import type { Editor, FillThunk } from './types';

/** Calls `applyChange` at once with the editor's draft, which the first change creates. */
function changeDraft(
  { editorId, generation, target, form }: Editor,
  applyChange: (id: string, updatedAt: string) => Promise<void>,
): FillThunk {
  return async (dispatch, getState, { generateUuid }) => {
    const { editors, queue, session } = getState();
    const editorState = editors[editorId];
    // A late change from an input of the previous response must not reach this one.
    if (editorState?.generation !== generation || !editorState.isEditing) {
      return;
    }
    const id = editorState.responseId;
    const timestamp = new Date().toISOString();
    const response = queue.responses[id];
    if (!response) {
      dispatch(
        draftStarted({
          ...createServerIdentity(generateUuid),
          id,
          userId: session.current?.userId ?? null,
          target,
          form,
          status: 'draft',
          startedAt: timestamp,
          updatedAt: timestamp,
          respondentName: '',
          isAnonymous: false,
          values: {},
          discardedMedia: [],
        }),
      );
    }
    if (!response || response.status === 'draft') {
      await applyChange(id, timestamp);
    }
  };
}

export function changeAnswer(
  editor: Editor,
  questionId: string,
  values: DraftValue[],
): FillThunk {
  return dispatch =>
    dispatch(
      changeDraft(editor, (id, updatedAt) => {
        dispatch(answerChanged({ id, questionId, values, updatedAt }));
        return dispatch(saveResponse(id));
      }),
    );
}

export function changeRespondent(
  editor: Editor,
  changes: Partial<Respondent>,
): FillThunk {
  return dispatch =>
    dispatch(
      changeDraft(editor, (id, updatedAt) =>
        dispatch(updateResponse(id, { ...changes, updatedAt })),
      ),
    );
}

/** Queues a valid draft; otherwise shows its errors and scrolls to the first. */
export function submitDraft(editor: Editor): FillThunk {
  const { editorId, form } = editor;
  return async (dispatch, getState) => {
    const { values = {}, respondentName } =
      selectEditorResponse(getState(), editor) ?? {};
    const { answers, errors } = validateAnswers(form.questions, values);
    const [firstError] = errors;
    if (firstError || validateRespondentName(respondentName)) {
      const scrollRequest = firstError && { questionId: firstError.questionId };
      dispatch(editorUpdated({ editorId, isValidated: true, scrollRequest }));
      return;
    }
    await dispatch(
      changeDraft(editor, async (id, updatedAt) => {
        await dispatch(
          updateResponse(id, {
            status: 'submitting',
            submission: createSubmission(values, answers),
            failure: undefined,
            updatedAt,
          }),
        );
        await dispatch(releaseEditor(editorId));
        dispatch(editorUpdated({ editorId, isEditing: false }));
        dispatch(runRequested());
      }),
    );
  };
}
