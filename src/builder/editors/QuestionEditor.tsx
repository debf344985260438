import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { SPACING } from '../../theme';
import {
  createQuestion,
  type EditableQuestion,
} from '../model/editableTemplate';
import type { QuestionErrors } from '../model/validation';
import { builderActions, useBuilderStore } from '../state/builderStore';
import { useEditCommands } from '../state/useEditCommands';
import AnswerFields from './AnswerFields';
import { AUTO_HEIGHT_PROPS } from './autoHeight';
import ConditionEditor from './ConditionEditor';
import QuestionActions from './QuestionActions';
import SettingEditors from './SettingEditors';
import type { EditorProps } from './types';
import WrappingTextField from './WrappingTextField';

interface QuestionEditorProps {
  question: EditableQuestion;
  source?: EditableQuestion;
  errors: QuestionErrors;
}

export default function QuestionEditor({
  question,
  source,
  errors,
}: QuestionEditorProps) {
  const { key } = question;
  const isSection = question.type === 'section';
  const store = useBuilderStore();
  const { performEdit } = useEditCommands();
  const labelRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const hasAdvancedError = Object.keys(errors).some(
    field => field !== 'label' && field !== 'options',
  );
  if (hasAdvancedError && !isAdvancedOpen) {
    setIsAdvancedOpen(true);
  }

  useEffect(() => {
    if (store.getState().pendingFocusKey === key) {
      store.dispatch(builderActions.focusRequested(null));
      labelRef.current?.focus();
    }
  }, [key, store]);

  const onChange: EditorProps['onChange'] = changes =>
    performEdit({ type: 'update', key, changes });
  const editorProps = { question, errors, onChange };

  const toggleHeading = (): boolean =>
    performEdit(
      isSection
        ? { type: 'remove', keys: [key] }
        : {
            type: 'insert',
            position: {
              index: store.getState().template.questions.indexOf(question),
            },
            questions: [createQuestion('section')],
          },
    );

  return (
    <View style={styles.editor}>
      <WrappingTextField
        ref={labelRef}
        label={isSection ? 'Section title' : 'Question'}

        error={errors.label}
        value={question.label}
        onChangeText={text => onChange({ label: text })}
      />
      {!isSection && <AnswerFields {...editorProps} />}
      <Button
        variant="text"
        icon={isAdvancedOpen ? 'chevronUp' : 'chevronDown'}
        label="More options"
        aria-expanded={isAdvancedOpen}
        onPress={() => setIsAdvancedOpen(!isAdvancedOpen)}
        style={styles.textButton}
      />
      {isAdvancedOpen && (
        <>
          <TextField
            {...AUTO_HEIGHT_PROPS}
            label="Help text"
            error={errors.helpText}
            value={question.helpText}
            onChangeText={helpText => onChange({ helpText })}
          />
          <SettingEditors {...editorProps} isAdvanced />
          <ConditionEditor {...editorProps} source={source} />
          <Button
            variant="text"
            icon="section"
            label={
              isSection ? 'Remove only the heading' : 'Start a section here'
            }
            onPress={toggleHeading}
            style={styles.textButton}
          />
        </>
      )}
      <QuestionActions question={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 12, paddingHorizontal: SPACING.md },
  textButton: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
