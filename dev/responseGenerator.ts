import {
  addCalendarDays,
  DEFAULT_RATING_MAX,
  validateAnswers,
  type Answer,
  type AnswerValue,
  type Question,
  type QuestionType,
} from '@inkfield/core';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { DAY_MS, MINUTE_MS } from '../server/src/utils/time';

const SHORT_TEXTS = [
  'North depot',
  'Loading bay 4',
  'Café entrance',
  'Unit 12, second floor',
  'Boiler room',
  'Rear car park',
  '第二倉庫',
  'المستودع الرئيسي',
];
const OTHER_TEXTS = ['Warranty claim', 'Advice by phone', 'A second opinion'];
const SENTENCES = [
  'It works, but it is louder than before.',
  'A part had to be ordered, and nobody has called about it yet.',
  'The pressure drops again after a day or two.',
  'There is still a small leak under the valve.',
  'The cover was not put back properly.',
  'The "service due" light stays on.',
  'El termostato sigue marcando tres grados de más.',
  'The invoice lists a filter that was not replaced.',
];

/** What the answers of one response are drawn from. */
interface ResponseProfile {
  /** Returns a number from 0 up to, and excluding, 1. */
  getRandom: () => number;
  /** From 0 to 1. Ratings and choices follow it, so that a filter changes the other charts. */
  dissatisfaction: number;
  submittedAt: Date;
}

function pickItem(items: readonly string[], fraction: number): string {
  return items[Math.floor(fraction * items.length)] ?? '';
}

function getBiasedRandom(profile: ResponseProfile): number {
  return 0.6 * profile.dissatisfaction + 0.4 * profile.getRandom() ** 2;
}

type ValueGenerator = (
  question: Question,
  profile: ResponseProfile,
) => AnswerValue;

const VALUE_GENERATORS: Partial<Record<QuestionType, ValueGenerator>> = {
  shortText: (_question, { getRandom }) => ({
    textValue: `${pickItem(SHORT_TEXTS, getRandom())} #${Math.floor(getRandom() * 10_000)}`,
  }),
  longText: (_question, { getRandom }) => ({
    textValue:
      SENTENCES.filter(() => getRandom() < 0.15).join(' ') ||
      pickItem(SENTENCES, getRandom()),
  }),
  number(question, profile) {
    const { minValue = Math.min(0, question.maxValue ?? 0) } = question;
    const { maxValue = minValue + 10_000 } = question;
    const offset = getBiasedRandom(profile) * (maxValue - minValue);
    return { numberValue: minValue + Math.floor(offset * 2) / 2 };
  },
  singleChoice: ({ options = [], allowOther }, profile) =>
    allowOther && profile.getRandom() < 0.06
      ? { textValue: pickItem(OTHER_TEXTS, profile.getRandom()) }
      : { choiceValues: [pickItem(options, getBiasedRandom(profile))] },
  multiChoice({ options = [] }, { getRandom }) {
    const firstChoice = pickItem(options, getRandom() ** 2);
    return {
      choiceValues: options.filter(
        (option, index) =>
          option === firstChoice || getRandom() < 0.7 / (index + 2),
      ),
    };
  },
  rating: ({ ratingMax = DEFAULT_RATING_MAX }, profile) => ({
    numberValue: ratingMax - Math.floor(getBiasedRandom(profile) * ratingMax),
  }),
  date: (_question, { getRandom, submittedAt }) => ({
    dateValue: addCalendarDays(
      submittedAt.toISOString().slice(0, 10),
      -1 - Math.floor(getRandom() * 4),
    ),
  }),
};

export interface GeneratorOptions {
  responseCount: number;
  /** Equal seeds give equal answers. */
  seed: number;
  /** The responses are spread over this many days before `endTime`. */
  dayCount: number;
  endTime: Date;
}

export interface GeneratedResponse {
  startedAt: Date;
  submittedAt: Date;
  respondentName?: string;
  answers: Answer[];
}

/** Yields responses to `questions`, oldest first. Conditions apply, and media questions are unanswered. */
export function* generateResponses(
  questions: readonly Question[],
  { responseCount, seed, dayCount, endTime }: GeneratorOptions,
): Generator<GeneratedResponse> {
  const randomGenerator = mersenne(seed);
  const getRandom = (): number => uniformFloat32(randomGenerator);
  for (let index = 0; index < responseCount; index++) {
    const uniformAgeDays =
      dayCount * (1 - (index + getRandom()) / responseCount);
    // The sine term gives each week busy and quiet days, and preserves the order.
    const ageDays =
      uniformAgeDays + 0.6 * Math.sin((2 * Math.PI * uniformAgeDays) / 7);
    const submittedAt = new Date(endTime.getTime() - ageDays * DAY_MS);
    const profile = {
      getRandom,
      dissatisfaction: getRandom() ** 2,
      submittedAt,
    };
    const valuesByQuestionId: Record<string, AnswerValue[]> = {};
    for (const question of questions) {
      const generateValue = VALUE_GENERATORS[question.type];
      if (generateValue && (question.required || getRandom() < 0.88)) {
        valuesByQuestionId[question.id] = [generateValue(question, profile)];
      }
    }
    yield {
      startedAt: new Date(
        submittedAt.getTime() - (1 + 8 * getRandom()) * MINUTE_MS,
      ),
      submittedAt,
      respondentName: getRandom() < 0.3 ? `Respondent ${index + 1}` : undefined,
      answers: validateAnswers(questions, valuesByQuestionId).answers,
    };
  }
}
