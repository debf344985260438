import DateInput from '../components/DateInput';
import TextAnswer from './TextAnswer';
import type { QuestionInputProps, QuestionView } from './types';

/** A browser does not expose a partly typed date; any `inputText` makes validation refuse it. */
const INCOMPLETE_DATE_TEXT = 'incomplete';

function DateQuestionInput({
  values,
  onChange,
  accessibility,
}: QuestionInputProps) {
  return (
    <DateInput
      {...accessibility}
      value={values[0]?.dateValue ?? ''}
      onChange={(dateValue, isIncomplete) =>
        onChange([
          isIncomplete ? { inputText: INCOMPLETE_DATE_TEXT } : { dateValue },
        ])
      }
    />
  );
}

export const dateView: QuestionView = {
  title: 'Date',
  icon: 'date',
  Input: DateQuestionInput,
  AnswerView: TextAnswer,
};
