import {
  exceedsQuestionLimit,
  type CountedQuestion,
  type Template,
} from '@inkfield/core';
import { createContext, use, useMemo } from 'react';
import { usePlan } from '../../api/account';
import { useSnackbar } from '../../components/Snackbar';
import { getLocalId } from '../model/conversion';
import { describeEdit } from '../model/describeEdit';
import type { EditableTemplate } from '../model/editableTemplate';
import { applyEdit, type Edit } from '../model/edits';
import { builderActions, useBuilderStore } from './builderStore';

const MAX_UNDO_COUNT = 100;

interface EditCommands {
  /** Returns false, and opens the upgrade prompt, if the plan does not allow `edit`. */
  checkEdit: (edit: Edit) => boolean;
  /** Applies `edit` if `checkEdit` allows it, and returns whether it did. */
  performEdit: (edit: Edit) => boolean;
  undoEdit: () => void;
}

export const EditCommandsContext = createContext<EditCommands | null>(null);

export function useEditCommands(): EditCommands {
  const commands = use(EditCommandsContext);
  if (!commands) {
    throw new Error('EditCommandsContext has no provider');
  }
  return commands;
}

/** Returns the question to expand after `edit` is applied to `template`, if any. */
function getTargetKey(
  template: EditableTemplate,
  edit: Edit,
): number | undefined {
  if (edit.type === 'insert') {
    return template.nextQuestionKey;
  }
  return edit.type === 'restore' ? edit.questions[0]?.key : undefined;
}

export function useCreateEditCommands(
  savedTemplate: Template | undefined,
): EditCommands {
  const store = useBuilderStore();
  const plan = usePlan();
  const showSnackbar = useSnackbar();
  const savedQuestions = savedTemplate?.questions;

  return useMemo(() => {
    function checkEdit(edit: Edit): boolean {
      // While the plan is unknown, the server's check on Save applies.
      if (plan !== 'free') {
        return true;
      }
      const { template, base } = store.getState();
      const listQuestions = ({
        questions,
      }: EditableTemplate): CountedQuestion[] =>
        questions.map(question => ({
          id: base?.questionIds[getLocalId(question)] ?? getLocalId(question),
          type: question.type,
        }));
      const nextQuestions = listQuestions(applyEdit(template, edit).template);
      // After a downgrade, restoring a saved question is allowed above the limit.
      const isRefused = [listQuestions(template), savedQuestions ?? []].every(
        questions => exceedsQuestionLimit(plan, questions, nextQuestions),
      );
      if (isRefused) {
        store.dispatch(builderActions.upgradePromptToggled('questions'));
      }
      return !isRefused;
    }

    function commitEdit(edit: Edit, isUndo: boolean): boolean {
      if (!checkEdit(edit)) {
        return false;
      }
      const state = store.getState();
      const result = applyEdit(state.template, edit);
      const { template, inverse } = result;
      let { undoStack } = state;
      if (isUndo) {
        undoStack = undoStack.filter(entry => entry !== edit);
      } else if (inverse) {
        undoStack = [...undoStack, inverse].slice(-MAX_UNDO_COUNT);
      }
      store.dispatch(builderActions.questionsEdited({ template, undoStack }));

      const key = getTargetKey(state.template, edit);
      if (key !== undefined) {
        store.dispatch(builderActions.focusRequested(isUndo ? null : key));
        store.dispatch(builderActions.selectionChanged({ key }));
      }
      const message = describeEdit(edit, result);
      if (message) {
        showSnackbar({
          message,
          action: inverse && {
            label: 'Undo',
            onPress() {
              // The snackbar can outlast the header's Undo, and the loading of another version.
              const currentStack = store.getState().undoStack;
              if (
                currentStack === undoStack ||
                currentStack.includes(inverse)
              ) {
                commitEdit(inverse, true);
              }
            },
          },
        });
      }
      return true;
    }

    return {
      checkEdit,
      performEdit: edit => commitEdit(edit, false),
      undoEdit() {
        const edit = store.getState().undoStack.at(-1);
        if (edit) {
          commitEdit(edit, true);
        }
      },
    };
  }, [plan, savedQuestions, showSnackbar, store]);
}
