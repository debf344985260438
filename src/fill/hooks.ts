import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createContext, use, type ComponentRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import type { QueueServices } from '../platform/types';
import type { Editor, FillRootState } from './types';

export const EditorContext = createContext<Editor | null>(null);

/** Null on the fill page, where the document scrolls. */
export const ScrollViewContext = createContext<RefObject<ComponentRef<
  typeof ScrollView
> | null> | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) {
    throw new Error('EditorContext has no provider');
  }
  return editor;
}

export const useFillDispatch =
  useDispatch.withTypes<
    ThunkDispatch<FillRootState, QueueServices, UnknownAction>
  >();

/** Renders again only when a field or item of the selected value changes. */
export function useFillSelector<Value>(
  selectValue: (state: FillRootState) => Value,
): Value {
  return useSelector(selectValue, shallowEqual);
}
