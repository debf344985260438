import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ScrollRequest {
  questionId: string;
}

/** The state of one Fill screen. Its answers are in the queue slice, from the first change on. */
export interface EditorState {
  responseId: string;
  /** False once the response is queued; the screen then shows its status. */
  isEditing: boolean;
  /** Counts the responses that this screen showed before the current one. */
  generation: number;
  notice?: 'restored' | 'locked' | 'signedOut';
  /** True after a refused Submit; errors then update with each change. */
  isValidated?: boolean;
  scrollRequest?: ScrollRequest;
}

export type OpenedEditor = Omit<EditorState, 'generation'>;

type EditorAction<Fields> = PayloadAction<{ editorId: string } & Fields>;

const initialState: Record<string, EditorState | undefined> = {};

export const editorSlice = createSlice({
  name: 'editors',
  initialState,
  reducers: {
    editorOpened(state, { payload }: EditorAction<OpenedEditor>) {
      const { editorId, ...editor } = payload;
      const { responseId = editor.responseId, generation = 0 } =
        state[editorId] ?? {};
      state[editorId] = {
        ...editor,
        generation: generation + (responseId === editor.responseId ? 0 : 1),
      };
    },
    editorUpdated(state, { payload }: EditorAction<Partial<OpenedEditor>>) {
      const { editorId, ...changes } = payload;
      Object.assign(state[editorId] ?? {}, changes);
    },
  },
});

export const { editorOpened, editorUpdated } = editorSlice.actions;
