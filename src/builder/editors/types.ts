import type {
  EditableQuestion,
  QuestionChanges,
} from '../model/editableTemplate';
import type { QuestionErrors } from '../model/validation';

/** Editors know nothing of the store, so the paste sheet uses them for questions that do not exist yet. */
export interface EditorProps {
  question: EditableQuestion;
  errors: QuestionErrors;
  onChange: (changes: QuestionChanges) => void;
}
