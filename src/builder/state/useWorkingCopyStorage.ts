import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useAppServices } from '../../platform/ServicesContext';
import { useBuilderStore } from './builderStore';
import { getWorkingCopyKey, notifyWorkingCopyListeners } from './workingCopy';

/** A write serializes the whole template, so a long one is written less often. */
function getWriteDelayMs(questionCount: number): number {
  return Math.max(300, questionCount / 2);
}

/** Keeps unsaved edits on the device until they are saved or discarded. Returns whether the last write failed. */
export function useWorkingCopyStorage(userId: string, id: string): boolean {
  const store = useBuilderStore();
  const { storage } = useAppServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const getKey = (): string =>
      getWorkingCopyKey(userId, store.getState().base?.templateId ?? id);
    let previousState = store.getState();
    let storedKey = previousState.isDirty ? getKey() : null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function writeState(): Promise<void> {
      const { template, base, isDirty } = store.getState();
      const obsoleteKey = storedKey;
      const key = (storedKey = isDirty ? getKey() : null);
      if (key) {
        await storage.setItem(key, JSON.stringify({ template, base }));
      }
      if (obsoleteKey && obsoleteKey !== key) {
        await storage.removeItem(obsoleteKey);
      }
      notifyWorkingCopyListeners();
    }

    function flushState(): void {
      clearTimeout(timer);
      timer = undefined;
      writeState().then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }

    function confirmUnload(event: Event): void {
      // A private window's storage ends with the window.
      if (store.getState().isDirty) {
        flushState();
        event.preventDefault();
      }
    }

    const unsubscribeStore = store.subscribe(() => {
      const state = store.getState();
      if (
        state.isDirty !== previousState.isDirty ||
        state.base !== previousState.base
      ) {
        flushState();
      } else if (state.template !== previousState.template) {
        timer ??= setTimeout(
          flushState,
          getWriteDelayMs(state.template.questions.length),
        );
      }
      previousState = state;
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      flushState,
    );
    const browserWindow = Platform.OS === 'web' ? window : null;
    browserWindow?.addEventListener('beforeunload', confirmUnload);
    return () => {
      unsubscribeStore();
      appStateSubscription.remove();
      browserWindow?.removeEventListener('beforeunload', confirmUnload);
      flushState();
    };
  }, [id, storage, store, userId]);

  return hasFailed;
}
