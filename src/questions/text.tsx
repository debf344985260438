import AppTextInput from '../components/AppTextInput';
import TextAnswer from './TextAnswer';
import type { QuestionInputProps, QuestionView } from './types';

// The input has no `maxLength`, which would silently truncate pasted text; validation names the excess.
function TextQuestionInput({
  question,
  values,
  onChange,
  accessibility,
  inputRef,
}: QuestionInputProps) {
  return (
    <AppTextInput
      {...accessibility}
      ref={inputRef}
      multiline={question.type === 'longText'}
      autoComplete="off"
      value={values[0]?.textValue ?? ''}
      onChangeText={textValue => onChange([{ textValue }])}
    />
  );
}

export const shortTextView: QuestionView = {
  title: 'Short text',
  icon: 'shortText',
  Input: TextQuestionInput,
  AnswerView: TextAnswer,
};

export const longTextView: QuestionView = {
  ...shortTextView,
  title: 'Long text',
  icon: 'longText',
};
