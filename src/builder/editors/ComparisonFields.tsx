import {
  describeOperator,
  getConditionValueKind,
  QUESTION_RULES,
} from '@inkfield/core';
import DateInput from '../../components/DateInput';
import Field from '../../components/Field';
import { getNumberKeyboardType } from '../../components/numberKeyboard';
import TextField from '../../components/TextField';
import { fillPlaceholders } from '../model/conversion';
import type {
  EditableCondition,
  EditableQuestion,
} from '../model/editableTemplate';
import PickerField from './PickerField';
import PickerList from './PickerList';

interface ComparisonFieldsProps {
  condition: EditableCondition;
  source: EditableQuestion;
  error?: string;
  onChange: (condition: EditableCondition) => void;
}

function ValueField({
  condition,
  source,
  error,
  onChange,
}: ComparisonFieldsProps) {
  const valueKind = getConditionValueKind(source);
  const fieldProps = { label: 'Answer', error };
  const changeText = (valueText: string): void =>
    onChange({ ...condition, valueText });

  if (valueKind === 'option') {
    const { options } = fillPlaceholders(source);
    const option = options.find(({ key }) => key === condition.optionKey);
    return (
      <PickerField {...fieldProps} valueText={option?.text ?? ''}>
        {closeSheet => (
          <PickerList
            items={options.map(({ key, text }) => ({
              key,
              value: key,
              title: text,
            }))}
            selectedKey={condition.optionKey}
            onSelect={optionKey => onChange({ ...condition, optionKey })}
            onClose={closeSheet}
          />
        )}
      </PickerField>
    );
  }
  if (valueKind === 'date') {
    return (
      <Field {...fieldProps}>
        {accessibility => (
          <DateInput
            {...accessibility}
            value={condition.valueText}
            onChange={changeText}
          />
        )}
      </Field>
    );
  }
  return (
    <TextField
      {...fieldProps}
      keyboardType={
        valueKind === 'number' ? getNumberKeyboardType(true) : 'default'
      }
      autoComplete="off"
      value={condition.valueText}
      onChangeText={changeText}
    />
  );
}

/** Edits the operator and the value of `condition`. */
export default function ComparisonFields(props: ComparisonFieldsProps) {
  const { condition, source, onChange } = props;
  const operators = QUESTION_RULES[source.type].conditionOperators;
  return (
    <>
      <PickerField
        label="Comparison"
        valueText={describeOperator(condition.operator, source)}
      >
        {closeSheet => (
          <PickerList
            items={operators.map(operator => ({
              key: operator,
              value: operator,
              title: describeOperator(operator, source),
            }))}
            selectedKey={condition.operator}
            onSelect={operator => onChange({ ...condition, operator })}
            onClose={closeSheet}
          />
        )}
      </PickerField>
      {condition.operator !== 'isAnswered' && <ValueField {...props} />}
    </>
  );
}
