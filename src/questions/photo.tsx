import TextAnswer from './TextAnswer';
import type { QuestionView } from './types';

export const photoView: QuestionView = {
  title: 'Photo',
  icon: 'camera',
  Input: () => null,
  AnswerView: TextAnswer,
};
