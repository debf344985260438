import type { PremiumFeature } from '@inkfield/core';
import {
  configureStore,
  createSlice,
  Tuple,
  type PayloadAction,
  type Store,
} from '@reduxjs/toolkit';
import { createContext } from 'react';
import {
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';
import type { TemplateDetails } from '../model/editableTemplate';
import type { Edit } from '../model/edits';
import type { BaseVersion, WorkingCopy } from './workingCopy';

/** The expanded card, or the title card if `key` is null. Each new object is scrolled into view. */
interface Selection {
  key: number | null;
  /** Shows the end of a card that is taller than the screen, instead of its start. */
  showsEnd?: boolean;
}

export interface BuilderState extends WorkingCopy {
  isDirty: boolean;
  undoStack: Edit[];
  selection: Selection | null;
  /** The question whose label takes the keyboard focus as soon as it is rendered. */
  pendingFocusKey: number | null;
  /** The questions that the last Save refused; null if it refused nothing. Only these show errors. */
  invalidKeys: number[] | null;
  /** Set while the upgrade prompt is open. */
  upgradeFeature: PremiumFeature | null;
}

function createState(
  { template, base }: WorkingCopy,
  isDirty: boolean,
): BuilderState {
  return {
    template,
    base,
    isDirty,
    undoStack: [],
    selection: null,
    pendingFocusKey: null,
    invalidKeys: null,
    upgradeFeature: null,
  };
}

const builderSlice = createSlice({
  name: 'builder',
  initialState: createState(
    {
      template: {
        kind: 'form',
        title: '',
        description: '',
        questions: [],
        nextQuestionKey: 0,
      },
      base: null,
    },
    false,
  ),
  reducers: {
    versionLoaded: (_state, { payload }: PayloadAction<WorkingCopy>) =>
      createState(payload, false),
    detailsChanged(
      state,
      { payload }: PayloadAction<Partial<TemplateDetails>>,
    ) {
      Object.assign(state.template, payload);
      state.isDirty = true;
    },
    questionsEdited(
      state,
      { payload }: PayloadAction<Pick<BuilderState, 'template' | 'undoStack'>>,
    ) {
      Object.assign(state, payload);
      state.isDirty = true;
    },
    selectionChanged(state, { payload }: PayloadAction<Selection | null>) {
      state.selection = payload;
    },
    focusRequested(state, { payload }: PayloadAction<number | null>) {
      state.pendingFocusKey = payload;
    },
    validationFailed(state, { payload }: PayloadAction<number[]>) {
      state.invalidKeys = payload;
    },
    saveSucceeded(
      state,
      { payload }: PayloadAction<{ base: BaseVersion; isDirty: boolean }>,
    ) {
      Object.assign(state, payload);
      state.invalidKeys = null;
    },
    editsDiscarded(state) {
      state.isDirty = false;
    },
    upgradePromptToggled(
      state,
      { payload }: PayloadAction<PremiumFeature | null>,
    ) {
      state.upgradeFeature = payload;
    },
  },
});

export const builderActions = builderSlice.actions;

export type BuilderStore = Store<BuilderState>;

/** Each open builder has its own store, so a keystroke runs no selector of another screen. */
export function createBuilderStore(
  copy: WorkingCopy,
  isDirty: boolean,
): BuilderStore {
  return configureStore({
    reducer: builderSlice.reducer,
    preloadedState: createState(copy, isDirty),
    middleware: () => new Tuple(),
  });
}

export const BuilderContext = createContext<ReactReduxContextValue | null>(
  null,
);
export const useBuilderStore =
  createStoreHook(BuilderContext).withTypes<BuilderStore>();
export const useBuilderSelector =
  createSelectorHook(BuilderContext).withTypes<BuilderState>();
