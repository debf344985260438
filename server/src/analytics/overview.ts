import type { Analytics } from '@inkfield/core';
import type { AppContext } from '../context';
import { summarizeQuestions } from './questionAnalytics';
import { countResponsesPerDay } from './responsesPerDay';
import type { AnalyticsScope } from './scope';

async function countDrafts({ queryRows }: AnalyticsScope): Promise<number> {
  // Unlike `status <> 'submitted'`, a list of statuses is an index condition.
  const [row] = await queryRows<{ count: number }>(`
    SELECT count(*)::integer FROM responses
    WHERE "templateId" = $templateId AND status IN ('draft', 'submitting', 'failed') AND "isViaLink"
      AND "startedAt" >= $startTime AND "startedAt" < $endTime`);
  return row?.count ?? 0;
}

export async function getAnalytics(
  { clock }: AppContext,
  scope: AnalyticsScope,
): Promise<Analytics> {
  const responsesPerDay = await countResponsesPerDay(scope, clock.now());
  const totalResponses = responsesPerDay.reduce(
    (sum, day) => sum + day.responseCount,
    0,
  );
  const figures = {
    title: scope.template.title,
    totalResponses,
    responsesPerDay,
    ...(await summarizeQuestions(scope)),
  };
  // The server has no answers of drafts, so an answer filter cannot apply to them.
  if (scope.answerCondition) {
    return { ...figures, draftCount: null, completionRate: null };
  }
  const draftCount = await countDrafts(scope);
  const startedCount = totalResponses + draftCount;
  return {
    ...figures,
    draftCount,
    completionRate: startedCount === 0 ? null : totalResponses / startedCount,
  };
}
