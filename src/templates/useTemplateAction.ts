import type { Template } from '@inkfield/core';
import {
  useRunTemplateActionMutation,
  type TemplateActionName,
} from '../api/templates';

interface TemplateActionState {
  /** Resolves to undefined if the action fails; `error` then has the cause. */
  runAction: () => Promise<Template | undefined>;
  isLoading: boolean;
  error?: { code?: string; message?: string };
  clearError: () => void;
}

export function useTemplateAction(
  id: string,
  action: TemplateActionName,
): TemplateActionState {
  const [runMutation, { isLoading, error, reset }] =
    useRunTemplateActionMutation();
  return {
    runAction: async () => (await runMutation({ id, action })).data,
    isLoading,
    error,
    clearError: reset,
  };
}
