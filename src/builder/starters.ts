import type {
  QuestionInput,
  QuestionType,
  TemplateInput,
  VisibilityCondition,
} from '@inkfield/core';
import type { AppIconName } from '../components/AppIcon';

interface Starter extends TemplateInput {
  id: string;
  icon: AppIconName;
  /** Describes the starter to the owner; `description` addresses responders. */
  summary: string;
}

function defineQuestion(
  type: QuestionType,
  label: string,
  fields?: Partial<QuestionInput>,
): QuestionInput {
  return { type, label, required: false, ...fields };
}

function defineCondition(
  questionId: string,
  operator: VisibilityCondition['operator'],
  value?: VisibilityCondition['value'],
): Pick<QuestionInput, 'visibilityCondition'> {
  return { visibilityCondition: { questionId, operator, value } };
}

function defineRoom(roomName: string): QuestionInput[] {
  return [
    defineQuestion('singleChoice', roomName, {
      id: roomName,
      required: true,
      options: ['Good', 'Worn', 'Damaged'],
    }),
    defineQuestion('photo', `${roomName}: photos of the damage`, {
      required: true,
      maxPhotoCount: 6,
      ...defineCondition(roomName, 'equals', 'Damaged'),
    }),
  ];
}

const required = true;

/** Question IDs here only link conditions; Save assigns the real ones. */
export const STARTERS: readonly Starter[] = [
  {
    id: 'vehicle-inspection',
    icon: 'vehicle',
    summary: 'A daily check that asks for photos when there is a fault.',
    kind: 'form',
    title: 'Vehicle inspection',
    description: 'Walk around the vehicle before you drive it.',
    questions: [
      defineQuestion('section', 'Vehicle'),
      defineQuestion('shortText', 'Registration or fleet number', { required }),
      defineQuestion('date', 'Date of the check', { required }),
      defineQuestion('number', 'Odometer', { required, minValue: 0 }),
      defineQuestion('section', 'Walk-around'),
      defineQuestion('multiChoice', 'Where did you find a fault?', {
        id: 'faults',
        helpText: 'Leave this empty if everything is in order.',
        options: ['Tyres', 'Brakes', 'Lights', 'Glass', 'Fluids', 'Bodywork'],
        allowOther: true,
      }),
      defineQuestion('photo', 'Photos of the faults', {
        required,
        helpText: 'Draw on each photo to mark the fault.',
        maxPhotoCount: 6,
        ...defineCondition('faults', 'isAnswered'),
      }),
      defineQuestion('section', 'Sign-off'),
      defineQuestion('singleChoice', 'Is the vehicle fit to drive?', {
        id: 'fit',
        required,
        options: ['Yes', 'No'],
      }),
      defineQuestion('longText', 'What must be repaired first?', {
        required,
        ...defineCondition('fit', 'equals', 'No'),
      }),
      defineQuestion('signature', 'Driver’s signature', { required }),
    ],
  },
  {
    id: 'job-sign-off',
    icon: 'job',
    summary: 'Finished work, with photos and the customer’s signature.',
    kind: 'form',
    title: 'Job sign-off',
    description: 'Go through this with the customer before you leave.',
    questions: [
      defineQuestion('section', 'Job'),
      defineQuestion('shortText', 'Customer', { required }),
      defineQuestion('shortText', 'Job number or address', { required }),
      defineQuestion('date', 'Date of the work', { required }),
      defineQuestion('section', 'Work done'),
      defineQuestion('longText', 'What did you do?', { required }),
      defineQuestion('number', 'Hours on site', { minValue: 0, maxValue: 24 }),
      defineQuestion('photo', 'Photos of the work', { maxPhotoCount: 8 }),
      defineQuestion('section', 'Handover'),
      defineQuestion('singleChoice', 'Is the job complete?', {
        id: 'complete',
        required,
        options: ['Yes', 'No'],
      }),
      defineQuestion('longText', 'What is left for the next visit?', {
        required,
        ...defineCondition('complete', 'equals', 'No'),
      }),
      defineQuestion('signature', 'Customer’s signature', { required }),
    ],
  },
  {
    id: 'incident-report',
    icon: 'incident',
    summary: 'What happened, who was hurt, and photos of the scene.',
    kind: 'form',
    title: 'Incident report',
    description: 'Make the area safe and get help first. Then fill this in.',
    questions: [
      defineQuestion('section', 'What happened'),
      defineQuestion('date', 'When did it happen?', { required }),
      defineQuestion('shortText', 'Where did it happen?', { required }),
      defineQuestion('multiChoice', 'What kind of incident was it?', {
        id: 'kind',
        required,
        options: ['Injury', 'Damage to property', 'Spill or leak', 'Near miss'],
        allowOther: true,
      }),
      defineQuestion('longText', 'Who was hurt, and how?', {
        required,
        ...defineCondition('kind', 'includes', 'Injury'),
      }),
      defineQuestion('longText', 'Describe what you saw', { required }),
      defineQuestion('section', 'Evidence'),
      defineQuestion('photo', 'Photos of the scene', { maxPhotoCount: 10 }),
      defineQuestion('video', 'Video of the scene'),
      defineQuestion('section', 'Follow-up'),
      defineQuestion('longText', 'What has been done so far?'),
      defineQuestion('signature', 'Your signature', { required }),
    ],
  },
  {
    id: 'property-walk-through',
    icon: 'property',
    summary: 'The state of each room, with photos of any damage.',
    kind: 'form',
    title: 'Property walk-through',
    description: 'Record the state of the property, one room at a time.',
    questions: [
      defineQuestion('section', 'Property'),
      defineQuestion('shortText', 'Address', { required }),
      defineQuestion('date', 'Date of the visit', { required }),
      defineQuestion('section', 'Rooms'),
      ...['Kitchen', 'Bathroom', 'Other rooms'].flatMap(defineRoom),
      defineQuestion('section', 'Agreement'),
      defineQuestion('longText', 'Notes'),
      defineQuestion('signature', 'Tenant’s signature', { required }),
    ],
  },
  {
    id: 'customer-satisfaction',
    icon: 'rating',
    summary: 'A rating, with a follow-up when it is low.',
    kind: 'survey',
    title: 'Customer satisfaction',
    description: 'Tell us how we did. It takes about a minute.',
    questions: [
      defineQuestion('section', 'Your experience'),
      defineQuestion('rating', 'How satisfied are you overall?', {
        id: 'overall',
        required,
        helpText: '1 is not at all, and 5 is completely.',
      }),
      defineQuestion('longText', 'What went wrong?', {
        ...defineCondition('overall', 'lessThan', 3),
      }),
      defineQuestion('photo', 'Show us the problem, if you can', {
        maxPhotoCount: 3,
        ...defineCondition('overall', 'lessThan', 3),
      }),
      defineQuestion('multiChoice', 'What did we do well?', {
        options: ['Quality', 'Speed', 'Price', 'Helpful staff'],
        allowOther: true,
      }),
      defineQuestion('section', 'Next time'),
      defineQuestion('singleChoice', 'Would you choose us again?', {
        required,
        options: ['Yes', 'Maybe', 'No'],
      }),
      defineQuestion('longText', 'What one thing should we change?'),
    ],
  },
  {
    id: 'event-feedback',
    icon: 'event',
    summary: 'What guests enjoyed, their photos, and who will return.',
    kind: 'survey',
    title: 'Event feedback',
    description: 'Thank you for coming. Help us plan the next one.',
    questions: [
      defineQuestion('section', 'The event'),
      defineQuestion('rating', 'How was the event?', { required }),
      defineQuestion('multiChoice', 'What did you enjoy?', {
        options: ['The programme', 'The people', 'The venue', 'Food and drink'],
        allowOther: true,
      }),
      defineQuestion('singleChoice', 'How was the length?', {
        options: ['Too short', 'About right', 'Too long'],
      }),
      defineQuestion('photo', 'Share your best photos', { maxPhotoCount: 5 }),
      defineQuestion('section', 'The next one'),
      defineQuestion('singleChoice', 'Would you come again?', {
        id: 'return',
        required,
        options: ['Yes', 'Maybe', 'No'],
      }),
      defineQuestion('longText', 'What would persuade you?', {
        ...defineCondition('return', 'notEquals', 'Yes'),
      }),
    ],
  },
];
