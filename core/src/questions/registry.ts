import { multiChoiceRules, singleChoiceRules } from './choice';
import { dateRules } from './date';
import { photoRules, signatureRules, videoRules } from './media';
import { numberRules } from './number';
import { ratingRules } from './rating';
import type { QuestionRules } from './rules';
import { sectionRules } from './section';
import { longTextRules, shortTextRules } from './text';

export const QUESTION_RULES = {
  shortText: shortTextRules,
  longText: longTextRules,
  number: numberRules,
  singleChoice: singleChoiceRules,
  multiChoice: multiChoiceRules,
  rating: ratingRules,
  date: dateRules,
  photo: photoRules,
  video: videoRules,
  signature: signatureRules,
  section: sectionRules,
} satisfies Record<string, QuestionRules>;

export type QuestionType = keyof typeof QUESTION_RULES;

export function isQuestionType(value: unknown): value is QuestionType {
  return typeof value === 'string' && Object.hasOwn(QUESTION_RULES, value);
}

export const QUESTION_TYPES: QuestionType[] =
  Object.keys(QUESTION_RULES).filter(isQuestionType);
