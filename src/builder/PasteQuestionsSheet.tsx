import { useMemo, useState } from 'react';
import Button from '../components/Button';
import FieldError from '../components/FieldError';
import Sheet from '../components/Sheet';
import SwitchRow from '../components/SwitchRow';
import TextField from '../components/TextField';
import { QUESTION_VIEWS } from '../questions/registry';
import AnswerFields from './editors/AnswerFields';
import ComparisonFields from './editors/ComparisonFields';
import FieldGroup from './editors/FieldGroup';
import SettingEditors from './editors/SettingEditors';
import type { EditorProps } from './editors/types';
import { adaptCondition, createCondition } from './model/conditions';
import { describeQuestionCount } from './model/describeEdit';
import {
  createQuestion,
  type EditableQuestion,
} from './model/editableTemplate';
import { parsePastedList } from './model/pastedList';
import { buildPastedQuestions } from './model/pastedQuestions';
import { validateEditableQuestion } from './model/validation';

const INITIAL_PROTOTYPE = { ...createQuestion('shortText', 0), label: 'Item' };
const INITIAL_FOLLOW_UP = { ...createQuestion('photo', 1), required: true };

interface PasteQuestionsSheetProps {
  /** While closed, the sheet keeps its text for after an upgrade, and its settings for the next list. */
  isOpen: boolean;
  /** Returns whether `questions` were added. */
  onAdd: (questions: EditableQuestion[]) => boolean;
  onClose: () => void;
}

export default function PasteQuestionsSheet({
  isOpen,
  onAdd,
  onClose,
}: PasteQuestionsSheetProps) {
  const [text, setText] = useState('');
  const [prototype, setPrototype] = useState(INITIAL_PROTOTYPE);
  const [followUpSettings, setFollowUpSettings] = useState(INITIAL_FOLLOW_UP);
  const [hasFollowUp, setHasFollowUp] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const items = useMemo(() => parsePastedList(text), [text]);
  if (!isOpen) {
    return null;
  }

  const condition =
    (followUpSettings.condition &&
      adaptCondition(followUpSettings.condition, prototype)) ??
    createCondition(prototype);
  const defaultLabel = QUESTION_VIEWS[followUpSettings.type].title;
  const followUp = hasFollowUp
    ? {
        ...followUpSettings,
        label: followUpSettings.label.trim() || defaultLabel,
        condition,
      }
    : null;
  const questions = buildPastedQuestions(items, prototype, followUp);
  const prototypeErrors = validateEditableQuestion(prototype, undefined);
  const followUpErrors = followUp
    ? validateEditableQuestion(followUp, prototype)
    : {};
  const isValid =
    Object.keys({ ...prototypeErrors, ...followUpErrors }).length === 0;
  const followUpProps: EditorProps = {
    question: followUpSettings,
    errors: showsErrors ? followUpErrors : {},
    onChange: changes =>
      setFollowUpSettings({ ...followUpSettings, ...changes }),
  };

  function addQuestions(): void {
    setShowsErrors(!isValid);
    if (isValid) {
      onClose();
      if (onAdd(questions)) {
        setText('');
      }
    }
  }

  return (
    <Sheet
      title="Paste questions"
      onClose={onClose}
      actions={
        <>
          <FieldError
            message={showsErrors && !isValid ? 'Check the fields above.' : null}
          />
          <Button
            label={`Add ${describeQuestionCount(questions) || 'questions'}`}
            disabled={questions.length === 0}
            onPress={addQuestions}
          />
        </>
      }
    >
      <TextField
        label="List"
        hint="One question on each line. A line that starts with #, or stands above bullets or numbers, becomes a section."
        placeholder={'# Kitchen\nWalls\nFloor'}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
      />
      <AnswerFields
        question={prototype}
        errors={showsErrors ? prototypeErrors : {}}
        onChange={changes => setPrototype({ ...prototype, ...changes })}
      />
      <SwitchRow
        label="Add a follow-up to each"
        hint="For example, a photo when the answer is “Damaged”."
        value={hasFollowUp}
        onChange={setHasFollowUp}
      />
      {hasFollowUp && (
        <FieldGroup label="Follow-up">
          <ComparisonFields
            condition={condition}
            source={prototype}
            error={followUpProps.errors.visibilityCondition}
            onChange={newCondition =>
              followUpProps.onChange({ condition: newCondition })
            }
          />
          <TextField
            label="Then ask for"
            placeholder={defaultLabel}
            autoComplete="off"
            error={followUpProps.errors.label}
            value={followUpSettings.label}
            onChangeText={label => followUpProps.onChange({ label })}
          />
          <AnswerFields {...followUpProps} />
          <SettingEditors {...followUpProps} isAdvanced />
        </FieldGroup>
      )}
    </Sheet>
  );
}
