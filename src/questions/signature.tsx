import TextAnswer from './TextAnswer';
import type { QuestionView } from './types';

export const signatureView: QuestionView = {
  title: 'Signature',
  icon: 'signature',
  Input: () => null,
  AnswerView: TextAnswer,
};
