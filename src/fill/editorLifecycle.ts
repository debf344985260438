import type { ReleaseLock } from '../platform/locks';
import { hasTarget, isCorrectable } from '../queue/localResponse';
import {
  LOCK_TIMEOUT_MS,
  lockResponse,
  saveResponse,
  updateResponse,
} from '../queue/persistence';
import { selectResponse, selectUnsentResponses } from '../queue/selectors';
import { runSerially } from '../utils/runSerially';
import { editorOpened, type OpenedEditor } from './editorSlice';
import type { Editor, FillThunk } from './types';

type EditorAddress = Pick<Editor, 'editorId' | 'target'>;

interface Selection extends OpenedEditor {
  releaseLock?: ReleaseLock | null;
}

/** The response that each open editor holds, by `editorId`. */
const selections = new Map<string, Selection>();

/** Nothing else can hold the lock of a new ID, so the form does not wait for it to be granted. */
function lockNewDraft(notice?: Selection['notice']): FillThunk<Selection> {
  return (_dispatch, _getState, { generateUuid, locks }) => {
    const responseId = generateUuid();
    const acquisition = locks.acquireLock(responseId, 0);
    const releaseLock = (): void =>
      void acquisition.then(release => release?.());
    return Promise.resolve({
      responseId,
      isEditing: true,
      notice,
      releaseLock,
    });
  };
}

/** Locks a draft, or reopens a refused response. Resolves to null if another tab has it. */
function lockDraft(
  responseId: string,
  timeoutMs: number,
): FillThunk<Selection | null> {
  return async dispatch => {
    const lock = await dispatch(lockResponse(responseId, timeoutMs));
    if (!lock) {
      return null;
    }
    const { response, releaseLock } = lock;
    if (isCorrectable(response)) {
      await dispatch(
        updateResponse(responseId, { status: 'draft', submission: undefined }),
      );
    } else if (response.status !== 'draft') {
      releaseLock();
      return null;
    }
    const questionId = response.failure?.details?.[0]?.questionId;
    return {
      responseId,
      isEditing: true,
      notice: response.failure ? undefined : 'restored',
      scrollRequest: questionId ? { questionId } : undefined,
      releaseLock,
    };
  };
}

function chooseResponse(
  { target }: EditorAddress,
  responseId = '',
): FillThunk<Selection> {
  return async (dispatch, getState) => {
    const state = getState();
    const response = selectResponse(state, responseId);
    if (response && hasTarget(response, target)) {
      return response.status === 'draft' || isCorrectable(response)
        ? ((await dispatch(lockDraft(responseId, LOCK_TIMEOUT_MS))) ??
            dispatch(lockNewDraft('locked')))
        : { responseId, isEditing: false };
    }
    const session = state.session.current;
    if (!session) {
      // The next person at a shared device must not find a guest's answers on screen.
      const isSignedOut = !!state.queue.responses[responseId]?.userId;
      return dispatch(lockNewDraft(isSignedOut ? 'signedOut' : undefined));
    }
    for (const draft of selectUnsentResponses(state)) {
      const selection =
        draft.status === 'draft' &&
        draft.userId === session.userId &&
        hasTarget(draft, target) &&
        (await dispatch(lockDraft(draft.id, 0)));
      if (selection) {
        return selection;
      }
    }
    return dispatch(lockNewDraft());
  };
}

function releaseSelection(editorId: string): FillThunk {
  return async dispatch => {
    const selection = selections.get(editorId);
    selections.delete(editorId);
    if (selection?.releaseLock) {
      await dispatch(saveResponse(selection.responseId));
      selection.releaseLock();
    }
  };
}

function replaceSelection(
  editorId: string,
  selectionThunk: FillThunk<Selection>,
): FillThunk {
  return dispatch =>
    runSerially(editorId, async () => {
      await dispatch(releaseSelection(editorId));
      const { releaseLock, ...editor } = await dispatch(selectionThunk);
      selections.set(editorId, { ...editor, releaseLock });
      dispatch(editorOpened({ ...editor, editorId }));
    });
}

/** Shows the response `responseId`, or else the account's latest draft, or else an empty form. */
export function openEditor(
  editor: EditorAddress,
  responseId?: string,
): FillThunk {
  return replaceSelection(editor.editorId, chooseResponse(editor, responseId));
}

/** Shows an empty form. The current response stays on the device. */
export function openNewDraft(editorId: string): FillThunk {
  return replaceSelection(editorId, lockNewDraft());
}

/** Saves the editor's response and releases its lock. */
export function releaseEditor(editorId: string): FillThunk {
  return dispatch =>
    runSerially(editorId, () => dispatch(releaseSelection(editorId)));
}
