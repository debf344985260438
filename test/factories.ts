import { randomUUID } from 'node:crypto';
import {
  QUESTION_RULES,
  type Question,
  type QuestionType,
  type TemplateInput,
} from '@inkfield/core';

export function buildQuestion(
  type: QuestionType,
  overrides?: Partial<Question>,
): Question {
  return {
    id: randomUUID(),
    type,
    label: `A ${type} question`,
    required: false,
    ...(QUESTION_RULES[type].settingNames.includes('options') && {
      options: ['Good', 'Worn', 'Damaged'],
    }),
    ...overrides,
  };
}

export function buildTextQuestions(questionCount: number): Question[] {
  return Array.from({ length: questionCount }, (_, index) =>
    buildQuestion('shortText', { label: `Item ${index + 1}` }),
  );
}

export function buildTemplateInput(
  questions: Question[],
  overrides?: Partial<TemplateInput>,
): TemplateInput {
  return { kind: 'form', title: 'Site inspection', questions, ...overrides };
}
