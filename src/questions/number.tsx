import { describeRange, parseNumber } from '@inkfield/core';
import AppTextInput from '../components/AppTextInput';
import { getNumberKeyboardType } from '../components/numberKeyboard';
import TextAnswer from './TextAnswer';
import type { QuestionInputProps, QuestionView } from './types';

function NumberInput({
  question,
  values,
  onChange,
  accessibility,
  inputRef,
}: QuestionInputProps) {
  const range = describeRange(question);
  return (
    <AppTextInput
      {...accessibility}
      ref={inputRef}
      keyboardType={getNumberKeyboardType((question.minValue ?? -1) < 0)}
      autoComplete="off"
      autoCorrect={false}
      placeholder={range ? `Number ${range}` : 'Number'}
      value={values[0]?.inputText ?? ''}
      onChangeText={inputText =>
        onChange([
          { inputText, numberValue: parseNumber(inputText) ?? undefined },
        ])
      }
    />
  );
}

export const numberView: QuestionView = {
  title: 'Number',
  icon: 'number',
  Input: NumberInput,
  AnswerView: TextAnswer,
};
