import TextAnswer from './TextAnswer';
import type { QuestionView } from './types';

export const videoView: QuestionView = {
  title: 'Video',
  icon: 'video',
  Input: () => null,
  AnswerView: TextAnswer,
};
