import SwitchRow from '../../components/SwitchRow';
import { QUESTION_VIEWS } from '../../questions/registry';
import PickerField from './PickerField';
import QuestionTypeGrid from './QuestionTypeGrid';
import SettingEditors from './SettingEditors';
import type { EditorProps } from './types';

/** The type of a question, that type's basic settings, and the required flag. */
export default function AnswerFields(props: EditorProps) {
  const { question, onChange } = props;
  const { icon, title } = QUESTION_VIEWS[question.type];
  return (
    <>
      <PickerField label="Answer type" icon={icon} valueText={title}>
        {closeSheet => (
          <QuestionTypeGrid
            selectedType={question.type}
            onSelect={type => {
              closeSheet();
              if (type !== question.type) {
                onChange({ type });
              }
            }}
          />
        )}
      </PickerField>
      <SettingEditors {...props} />
      <SwitchRow
        label="Required"
        value={question.required}
        onChange={required => onChange({ required })}
      />
    </>
  );
}
