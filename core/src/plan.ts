import { LIMITS } from './limits';
import type { Plan } from './types/account';
import type { QuestionInput } from './types/template';

export const PREMIUM_FEATURES = ['questions', 'sharedEditing', 'logo'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** The subscription's product ID in both stores. */
export const PREMIUM_PRODUCT_ID = 'com.inkfield.app.premium';
/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.inkfield.app';

/** Why the free plan blocks each feature. */
export const PREMIUM_MESSAGES: Record<PremiumFeature, string> = {
  questions: `The free plan allows ${LIMITS.freeQuestionCount} questions in a form or survey. Upgrade to Premium to add more.`,
  sharedEditing:
    'Editing a form or survey after it has been shared needs Premium.',
  logo: 'Showing your own logo needs Premium.',
};

interface Subscriber {
  plan: Plan;
  /** Null for a plan that does not expire. */
  planRenewsAt: Date | string | null;
}

export function getEffectivePlan(
  { plan, planRenewsAt }: Subscriber,
  now: Date,
): Plan {
  return planRenewsAt !== null && new Date(planRenewsAt) <= now ? 'free' : plan;
}

export type CountedQuestion = Pick<QuestionInput, 'id' | 'type'>;

export function countQuestions(questions: readonly CountedQuestion[]): number {
  return questions.filter(question => question.type !== 'section').length;
}

/** A change that adds no question is allowed at any count, so a downgrade deletes nothing. */
export function exceedsQuestionLimit(
  plan: Plan,
  previousQuestions: readonly CountedQuestion[],
  nextQuestions: readonly CountedQuestion[],
): boolean {
  if (
    plan === 'premium' ||
    countQuestions(nextQuestions) <= LIMITS.freeQuestionCount
  ) {
    return false;
  }
  const previousIds = new Set(previousQuestions.map(question => question.id));
  return (
    countQuestions(
      nextQuestions.filter(question => !previousIds.has(question.id)),
    ) > 0
  );
}

export function canEditTemplate(
  plan: Plan,
  template: { sharedAt: Date | string | null },
): boolean {
  return plan === 'premium' || template.sharedAt === null;
}
