import { randomUUID } from 'node:crypto';
import type { Question, QuestionType, TemplateInput } from '@inkfield/core';

// Both templates are within the free plan's question limit, so the test login can try the upgrade.

function defineQuestion(
  type: QuestionType,
  label: string,
  settings?: Partial<Question>,
): Question {
  return { id: randomUUID(), type, label, required: false, ...settings };
}

export function buildInspectionForm(): TemplateInput {
  const condition = defineQuestion(
    'singleChoice',
    'Condition of the pipework',
    {
      required: true,
      options: ['Good', 'Worn', 'Damaged'],
    },
  );
  return {
    kind: 'form',
    title: 'Boiler room inspection',
    description: 'Fill this in on site, once for each boiler.',
    questions: [
      defineQuestion('shortText', 'Site', { required: true }),
      defineQuestion('date', 'Date of the last service'),
      defineQuestion('section', 'Checks'),
      defineQuestion('number', 'System pressure', {
        helpText: 'In bar, with the system cold.',
        minValue: 1,
        maxValue: 4,
      }),
      defineQuestion('multiChoice', 'Checks completed', {
        options: ['Flue', 'Ventilation', 'Relief valve', 'Expansion vessel'],
      }),
      condition,
      defineQuestion('longText', 'What needs attention?', {
        visibilityCondition: {
          questionId: condition.id,
          operator: 'notEquals',
          value: 'Good',
        },
      }),
      defineQuestion('photo', 'Photos', { maxPhotoCount: 4 }),
      defineQuestion('section', 'Sign-off'),
      defineQuestion('rating', 'Overall condition', { ratingMax: 5 }),
      defineQuestion('signature', 'Inspector’s signature', { required: true }),
    ],
  };
}

export function buildFeedbackSurvey(): TemplateInput {
  const outcome = defineQuestion(
    'singleChoice',
    'Was the job finished on the first visit?',
    {
      required: true,
      options: ['Yes', 'Partly', 'No'],
    },
  );
  return {
    kind: 'survey',
    title: 'Service visit feedback',
    description: 'Tell us how our visit went. It takes about two minutes.',
    questions: [
      defineQuestion('section', 'The visit'),
      defineQuestion('singleChoice', 'What did we help you with?', {
        required: true,
        allowOther: true,
        options: [
          'Annual service',
          'Repair',
          'New installation',
          'Emergency call-out',
        ],
      }),
      defineQuestion('multiChoice', 'What went well?', {
        options: [
          'Friendly technician',
          'Clear explanation',
          'Tidy work',
          'Easy booking',
          'Fair price',
        ],
      }),
      defineQuestion('number', 'How many minutes did you wait?', {
        minValue: 0,
        maxValue: 90,
      }),
      outcome,
      defineQuestion('longText', 'What is left to do?', {
        visibilityCondition: {
          questionId: outcome.id,
          operator: 'notEquals',
          value: 'Yes',
        },
      }),
      defineQuestion('date', 'When did we visit?'),
      defineQuestion('section', 'The result'),
      defineQuestion('rating', 'How would you rate the work?', {
        required: true,
        ratingMax: 5,
      }),
      defineQuestion('rating', 'How likely are you to book us again?', {
        ratingMax: 5,
      }),
      defineQuestion('photo', 'Photos of the finished work', {
        maxPhotoCount: 3,
      }),
      defineQuestion('video', 'A video of it running'),
    ],
  };
}
