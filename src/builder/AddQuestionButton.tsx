import type { QuestionType } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ListRow from '../components/ListRow';
import Sheet from '../components/Sheet';
import QuestionTypeGrid from './editors/QuestionTypeGrid';
import {
  createQuestion,
  type EditableQuestion,
} from './model/editableTemplate';
import type { Edit } from './model/edits';
import PasteQuestionsSheet from './PasteQuestionsSheet';
import { builderActions, useBuilderStore } from './state/builderStore';
import { selectInsertionIndex } from './state/selectors';
import { useEditCommands } from './state/useEditCommands';

export default function AddQuestionButton() {
  const store = useBuilderStore();
  const { checkEdit, performEdit } = useEditCommands();
  const [openSheet, setOpenSheet] = useState<'types' | 'paste' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const createInsertEdit = (questions: EditableQuestion[]): Edit => ({
    type: 'insert',
    position: { index: selectInsertionIndex(store.getState()) },
    questions,
  });

  function addQuestion(type: QuestionType): void {
    closeSheet();
    performEdit(createInsertEdit([createQuestion(type)]));
  }

  function pasteQuestions(questions: EditableQuestion[]): boolean {
    const isAdded = performEdit(createInsertEdit(questions));
    if (isAdded) {
      // Selecting the last pasted question makes the next addition follow the list.
      const key = store.getState().template.nextQuestionKey - 1;
      store.dispatch(builderActions.focusRequested(null));
      store.dispatch(builderActions.selectionChanged({ key }));
    }
    return isAdded;
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="add"
        label="Add question"
        onPress={() =>
          checkEdit(createInsertEdit([createQuestion('shortText')])) &&
          setOpenSheet('types')
        }
        style={styles.button}
      />
      {openSheet === 'types' && (
        <Sheet title="Add a question" onClose={closeSheet}>
          <QuestionTypeGrid onSelect={addQuestion} />
          <View>
            <AppText variant="label" color="onSurfaceVariant" headingLevel={3}>
              More options
            </AppText>
            <ListRow
              icon="section"
              title="Section"
              subtitle="A heading for the questions below it"
              onPress={() => addQuestion('section')}
            />
            <ListRow
              icon="paste"
              title="Paste questions"
              subtitle="From a document or spreadsheet"
              onPress={() => setOpenSheet('paste')}
            />
          </View>
        </Sheet>
      )}
      <PasteQuestionsSheet
        isOpen={openSheet === 'paste'}
        onAdd={pasteQuestions}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
