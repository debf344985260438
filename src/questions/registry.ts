import type { QuestionType } from '@inkfield/core';
import { multiChoiceView, singleChoiceView } from './choice';
import { dateView } from './date';
import { numberView } from './number';
import { photoView } from './photo';
import { ratingView } from './rating';
import { sectionView } from './section';
import { signatureView } from './signature';
import { longTextView, shortTextView } from './text';
import type { QuestionView } from './types';
import { videoView } from './video';

export const QUESTION_VIEWS: Record<QuestionType, QuestionView> = {
  shortText: shortTextView,
  longText: longTextView,
  number: numberView,
  singleChoice: singleChoiceView,
  multiChoice: multiChoiceView,
  rating: ratingView,
  date: dateView,
  photo: photoView,
  video: videoView,
  signature: signatureView,
  section: sectionView,
};
