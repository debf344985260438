import type { FormDefinition, Question, ResponseTarget } from '@inkfield/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import type { QueueServices } from '../platform/types';
import type { QueueRootState } from '../queue/types';
import type { EditorState } from './editorSlice';

export interface FillRootState extends QueueRootState {
  editors: Record<string, EditorState | undefined>;
}

export type FillThunk<Result = void> = ThunkAction<
  Promise<Result>,
  FillRootState,
  QueueServices,
  UnknownAction
>;

/** Identifies a Fill screen and its current response. No keystroke changes it. */
export interface Editor {
  editorId: string;
  generation: number;
  target: ResponseTarget;
  form: FormDefinition;
}

/** The app and the fill page scroll differently, so each arranges the same parts itself. */
export interface FormLayoutProps {
  header: ReactNode;
  questions: readonly Question[];
  footer?: ReactNode;
  /** Stays in view below the questions. */
  toolbar?: ReactNode;
  /** False until the draft is restored; no input may be accepted before. */
  isReady: boolean;
}
